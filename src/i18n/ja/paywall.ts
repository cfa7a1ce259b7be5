import type { paywall as en } from '../en/paywall';
import type { Translation } from '../Translation';

export const paywall: Translation<typeof en> = {
  title: 'Sentei Plus',
  offer: 'サブスクではなく、買い切りです。',
  owned: 'ご購入ありがとうございます。',
  features: {
    budget: {
      title: '予算で組み直す',
      summary: '残したいものはそのまま、予算内に',
      description: '月の予算を入れるだけで、残す・プランを変える・解約するサブスクを提案します。',
    },
    priceAlerts: {
      title: '値上げのお知らせ',
      summary: '公式料金の改定を見逃さない',
      description: '契約中のプランの公式料金が変わったら、差額とあわせてお知らせします。',
    },
    cancelReminder: {
      title: '解約リマインダー',
      summary: '解約予定日の前日に通知',
      description: '解約予定日を決めておくと、前日の朝9時にお知らせします。',
    },
    noAds: {
      title: '広告なし',
      summary: 'すっきりした画面で管理',
      description: 'ホームの広告がなくなり、一覧を広く使えます。',
    },
    appearance: {
      title: 'アイコンとカラー',
      summary: '好きな色に着せ替え',
      description: '4色のテーマカラーと、おそろいのアプリアイコンを選べます。',
    },
  },
  buy: '{{price}}で購入',
  restore: '購入を復元',
  waiting: { loadProduct: '価格を取得中…', buy: 'ストアに接続中…', restore: '復元中…' },
  purchased: 'Plusが使えるようになりました',
  restored: 'Plusを復元しました',
  notices: {
    timedOut: {
      title: 'ストアから応答がありません',
      message: '通信環境を確認して、もう一度お試しください。二重に請求されることはありません。',
    },
    unreachable: {
      title: 'ストアに接続できません',
      message: '通信環境を確認して、もう一度お試しください。',
    },
    purchaseFailed: {
      title: '購入を完了できませんでした',
      message: '通信環境とお支払い方法を確認して、もう一度お試しください。',
    },
    pending: {
      title: '購入は保留中です',
      message: '承認またはお支払いが完了すると、自動でPlusが有効になります。',
    },
    nothingToRestore: {
      title: '復元できる購入がありません',
      message: '購入時と同じアカウントでストアにログインしているかご確認ください。',
    },
    restoreFailed: {
      title: '購入履歴を確認できませんでした',
      message: '通信環境を確認して、もう一度復元してください。',
    },
  },
};
