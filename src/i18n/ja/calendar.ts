import type { calendar as en } from '../en/calendar';
import type { Translation } from '../Translation';

export const calendar: Translation<typeof en> = {
  title: 'カレンダー',
  previousMonth: '前の月',
  nextMonth: '次の月',
  stillToPay: '今月の残りの請求',
  chargedSoFar: '請求済み',
  monthTotal: '今月の合計',
  toPay: '請求予定',
  chargeCount: '請求{{count}}件',
  noCharges: '請求なし',
  upcoming: 'これからの請求',
  past: '請求済み',
  showMonth: '月全体を表示',
  firstCharge: '初回請求',
  afterTrial: '体験終了後',
  cycle: { month: '月払い', year: '年払い' },
  emptyDay: 'この日の請求はありません。',
  emptyMonthTitle: '{{month}}の請求はありません',
  emptyMonthMessage: 'ほかの月を見るか、サブスクを追加して請求日を確認しましょう。',
};
