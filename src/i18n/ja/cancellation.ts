import type { cancellation as en } from '../en/cancellation';
import type { Translation } from '../Translation';

export const cancellation: Translation<typeof en> = {
  ready: {
    title: '{{name}}を解約する',
    message: '手続きが済んだら、この画面に戻ってください。',
  },
  question: {
    title: '{{name}}は解約できましたか？',
    message: '「はい」を選ぶまで、リストは変わりません。',
  },
  noPage: {
    title: '{{name}}の\n解約ページは未登録です',
    message: 'URLを登録するか、\nサービス側で直接解約してください。',
  },
  openFailed: {
    title: 'ページを開けませんでした',
    message: '{{name}}のURLを確認するか、\n別の方法で手続きしてください。',
  },
  mark: {
    title: '{{name}}の解約を記録',
    message: 'Senteiでは解約の手続きはできません。\nサービス側でも必ず解約してください。',
  },
  date: {
    label: '解約日',
    today: '今日（{{date}}）',
    beforeCharge: '次回請求の前日（{{date}}）',
    picked: '日付を選ぶ',
    aheadNote: '{{date}}までは「解約予定」としてリストに残ります。',
  },
  progress: '解約 {{position}} / {{totalCount}}件',
  openPage: '解約ページを開く',
  openAgain: 'もう一度ページを開く',
  openOfficialSite: '公式サイトを開く',
  addUrl: 'URLを登録する',
  editUrl: 'URLを編集する',
  markCancelled: '解約を記録する',
  confirm: 'はい、解約しました',
  deny: 'まだしていない',
  skip: 'スキップ',
  stop: 'ここで終える',
  marked: '{{name}}を解約済みにしました',
  markedAhead: '{{name}}は{{date}}に解約予定です',
  linkFailed: 'この端末ではリンクを開けませんでした',
};
