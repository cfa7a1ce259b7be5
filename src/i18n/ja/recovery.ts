import type { recovery as en } from '../en/recovery';
import type { Translation } from '../Translation';

export const recovery: Translation<typeof en> = {
  title: 'データを読み込めません',
  message:
    '保存されたデータが破損しています。\nデータは削除せずに残してあります。\nバックアップがあれば復元できます。',
  startEmpty: '最初から始める',
  startEmptyTitle: '最初から始めますか？',
  startEmptyMessage:
    'サブスクを登録し直します。バックアップからの復元や破損データの書き出しは、あとから設定でも行えます。',
  recoveredTitle: 'データを復旧しました',
  recoveredMessage:
    '最新のデータを読み込めなかったため、自動保存のコピーから復旧しました。直近の変更が反映されているかご確認ください。',
  writeFailedTitle: '保存できませんでした',
  writeFailedMessage:
    '直前の変更は保存されていません。それまでのデータは残っています。端末の空き容量を増やして、もう一度お試しください。',
  writeFailedAgain: '保存できませんでした。空き容量をご確認ください。',
};
