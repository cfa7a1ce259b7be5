import type { onboarding as en } from '../en/onboarding';
import type { Translation } from '../Translation';

export const onboarding: Translation<typeof en> = {
  step: 'ステップ {{stepNumber}}/{{stepCount}}',
  statusTitle: '使うものにだけ、\n払おう。',
  statusMessage:
    'アカウント登録も口座連携も不要です。お得なプランを探すために、ひとつだけ教えてください。',
  statusLabel: 'ご職業',
  statusHint: { student: '学割プランも探します', worker: 'あとから変更できます' },
  notificationsTitle: '支払いの前に、\nお知らせします。',
  notificationsMessage:
    '請求の3日前に利用状況をひとつ質問し、無料体験が終わる2日前にお知らせします。',
  exampleLabel: '通知の例',
  exampleUsageTitle: 'この1か月、使いましたか？',
  exampleUsageBody: '3日後に請求があります。',
  exampleTrialTitle: 'まもなく無料体験が終わります',
  exampleTrialBody: '請求の前に、続けるか決めましょう。',
  allowNotifications: '通知をオンにする',
};
