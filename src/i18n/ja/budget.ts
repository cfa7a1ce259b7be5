import type { budget as en } from '../en/budget';
import type { Translation } from '../Translation';

export const budget: Translation<typeof en> = {
  title: '予算で組み直す',
  monthlyBudget: '月の予算',
  currentTotal: '現在 月{{amount}}',
  newTotal: '組み直し後 {{amount}}',
  spare: '残り{{amount}}',
  short: '{{amount}}不足',
  keepTotal: 'キープの合計 {{amount}}',
  invalid: '1〜{{maxAmount}}の整数で入力してください',
  trialsCounted: '無料体験は終了後の料金で計算します。',
  endingLeftOut: '解約予定のサブスクは含みません。',
  shortfallTitle: 'キープだけで予算オーバー',
  shortfallMessage: '予算を{{amount}}上回っています。予算を増やすか、キープを外してください。',
  fitsTitle: 'すべて予算内です',
  fitsMessage: 'この予算なら変更は必要ありません。',
  section: {
    all: '必ず残すものをキープ',
    kept: 'キープ中',
    stays: 'そのまま',
    switches: 'プランを変更',
    dropped: '解約する',
  },
  keep: '{{name}}をキープ',
  reason: {
    keep: 'キープ',
    weekly: '週1回以上利用',
    few: '月に数回利用',
    none: 'この1か月は利用なし',
    unanswered: '利用状況は未回答',
    noRoom: '{{usage}}・予算オーバー',
    noRoomUnanswered: '未回答・予算オーバー',
    lowerTier: '下位プラン：{{terms}}',
  },
  was: '変更前 {{amount}}',
  empty: {
    title: 'まだサブスクがありません',
    message: 'サブスクを登録すると、予算に収まる組み合わせを提案します。',
  },
  locked: {
    title: '予算を決めるだけ。',
    message:
      'よく使うものを優先し、安いプランも探して組み直します。\nキープしたものは必ず残ります。',
    example: '予算が月{{amount}}なら',
    subscriptionCount: '{{count}}件',
    unlock: 'Plusで使う',
  },
};
