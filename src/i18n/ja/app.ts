import type { app as en } from '../en/app';
import type { Translation } from '../Translation';

export const app: Translation<typeof en> = {
  tabs: { Home: 'ホーム', Review: '見直し', History: '履歴', Settings: '設定' },
  tabWithSuggestions: '{{tab}}、提案{{count}}件',
  addSubscription: 'サブスクを追加',
  crashTitle: '問題が発生しました',
  crashMessage: '登録したサブスクは保存されています。\nもう一度試すとホームに戻ります。',
};
