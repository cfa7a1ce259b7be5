import type { backup as en } from '../en/backup';
import type { Translation } from '../Translation';

export const backup: Translation<typeof en> = {
  section: 'データ管理',
  lastMade: '前回の作成：{{date}}',
  neverMade: 'まだ作成していません',
  noticeTitle: 'バックアップしませんか？',
  noticeMessage: '機種変更や紛失に備えておくと安心です',
  export: {
    share: '共有する',
    save: 'ファイルに保存',
    failedTitle: '書き出せませんでした',
    failedMessage: '端末の空き容量を確認するか、保存先を変えてもう一度お試しください。',
    backup: {
      title: 'バックアップ',
      message:
        'サブスク・履歴・設定を1つのファイルにまとめます。パスワードはかからないため、この端末以外の安全な場所に保管してください。',
      saved: 'バックアップを保存しました',
    },
    csv: {
      title: 'CSVを書き出す',
      message:
        'サブスクの一覧を、ExcelやNumbersなどで開ける形式で書き出します。機種変更にはバックアップをお使いください。',
      saved: 'CSVを保存しました',
    },
    unreadableData: {
      title: '破損データを書き出す',
      message:
        '読み込めなかったデータをそのまま書き出します。テキストとして開くと、サービス名や料金を確認できる場合があります。',
      saved: 'ファイルを保存しました',
    },
  },
  restore: {
    start: 'バックアップから復元',
    title: 'この内容で復元しますか？',
    createdOn: '{{date}}のバックアップ',
    warning: '今のサブスク・履歴・設定は上書きされます。{{dayCount}}日以内なら元に戻せます。',
    confirm: '復元する',
    replace: '上書きして復元',
    restored: '復元しました',
  },
  contents: {
    subscriptions: 'サブスクの件数',
    cancelled: 'うち解約済み{{cancelledCount}}件',
    monthlyTotal: '月額合計',
    reviews: '見直しの件数',
    months: '履歴の月数',
  },
  lockOffer: {
    title: 'ロックをオンにしますか？',
    message: '復元が完了しました。バックアップの作成時は、アプリのロックがオンでした。',
    confirm: 'オンにする',
  },
  undo: {
    start: '復元前に戻す',
    deadline: '{{date}}まで戻せます',
    title: '復元前に戻しますか？',
    message: '復元する直前のデータに戻します。復元したあとの変更は失われます。',
    keep: '今のデータを使う',
    undone: '復元前に戻しました',
    copyUnreadable: '復元前のデータを読み込めず、戻せませんでした',
  },
  failure: {
    title: '復元できないファイルです',
    unchanged: 'データは変更されていません。',
    pickAgain: '別のファイルを選ぶ',
    unreadable:
      'ファイルをテキストとして開けませんでした。クラウド上にある場合は、端末にダウンロードしてからお試しください。',
    tooLarge: 'ファイルのサイズが上限の{{maxSizeMb}}MBを超えています。',
    empty: 'ファイルが空です。ダウンロードが完了しているかご確認ください。',
    notJson:
      'ファイルが途中で切れているか、JSON形式ではありません。名前が「sentei-backup」で始まるファイルを選んでください。CSVからは復元できません。',
    otherApp:
      'Senteiのバックアップではありません。名前が「sentei-backup」で始まるファイルを選んでください。',
    newerVersion:
      '新しいバージョンのSenteiで作成されたバックアップです。アプリを更新してからお試しください。',
    tooManySubscriptions: 'サブスクの件数が上限の{{maxCount}}件を超えています。',
    invalidField: '項目「{{path}}」の値がないか、正しくありません。',
    duplicateId: '「{{table}}」の中で、ID「{{id}}」が重複しています。',
    orphanedAnswer: '利用状況の回答（ID「{{id}}」）に対応するサブスクがありません。',
  },
  deleteAll: {
    start: 'すべてのデータを削除',
    title: 'すべて削除しますか？',
    message:
      'サブスク・回答・履歴をこの端末から削除します。この操作は取り消せません。Plusと、ロック・通知・表示の設定は残ります。',
    confirm: 'すべて削除する',
    backUpFirst: '先にバックアップする',
    keep: '削除しない',
    deleted: 'すべてのデータを削除しました',
  },
};
