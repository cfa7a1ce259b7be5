import type { widget as en } from '../en/widget';
import type { Translation } from '../Translation';

export const widget: Translation<typeof en> = {
  title: '月額合計',
  totalLabel: '月額合計 {{amount}}',
  noChange: '先月と同じ',
  differenceLabel: {
    up: '先月より{{amount}}増加',
    down: '先月より{{amount}}減少',
    none: '先月と同じ',
  },
  nextChargePrefix: '次回・',
  nextChargeLabel: '次回請求',
  noCharges: '請求の予定はありません',
  subscriptionCount: 'サブスク{{count}}件',
  empty: '最初のサブスクを追加しましょう',
  openApp: 'Senteiを開くと合計が表示されます',
};
