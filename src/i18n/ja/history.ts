import type { history as en } from '../en/history';
import type { Translation } from '../Translation';

export const history: Translation<typeof en> = {
  emptyTitle: 'まだ履歴がありません',
  emptyMessage: 'サブスクを追加すると、毎月の合計と節約額がここに記録されます。',
  saved: '見直しで節約できた金額',
  savedPerYear: '年間で{{amount}}の節約',
  nothingSaved: '節約できた金額がここに表示されます',
  chart: {
    title: '月額の推移',
    previousMonth: '前の月',
    nextMonth: '次の月',
    firstMonth: '記録を始めた月',
    oneMonth: 'グラフは毎月増えていきます。来月から前月と比べられます。',
  },
  categories: {
    title: 'カテゴリ別',
    showAll: 'すべて表示（{{categoryCount}}件）',
    showFewer: '折りたたむ',
  },
  events: {
    title: '見直しの記録',
    monthTitle: '{{month}}の見直し',
    type: {
      cancel: '解約',
      overlap: '重複を解約',
      cheaperPlan: 'プラン変更',
      family: 'ファミリープランに変更',
      trialContinue: '有料で継続',
    },
    resumed: '{{date}}に再開',
    deleted: '削除済み',
    notCounted: '集計対象外',
    saving: '月{{amount}}の節約',
    cost: '月{{amount}}の支出',
    endedSaving: '節約額には含まれません',
    emptyTitle: 'まだ見直しの記録がありません',
    emptyMessage: '解約やプラン変更をすると、節約額と一緒にここに残ります。',
    openReview: '見直しを始める',
  },
};
