import type { notifications as en } from '../en/notifications';
import type { Translation } from '../Translation';

export const notifications: Translation<typeof en> = {
  usage: {
    title: '{{name}}、使っていますか？',
    body: '{{date}}に{{price}}の請求があります。この1か月、どのくらい使いましたか？',
  },
  trial: {
    title: '{{name}}の無料体験がまもなく終了',
    body: '{{date}}に終了し、その後は{{price}}です。続けるか解約するか選びましょう。',
  },
  cancelReminder: {
    title: '{{name}}の解約をお忘れなく',
    body: '解約予定日は{{date}}です。解約すると{{price}}の節約になります。',
  },
  ending: {
    title: '{{name}}がまもなく終了',
    body: '{{date}}に終了します。{{price}}の節約になります。',
  },
  price: {
    rise: '{{name}}が値上げされました',
    fall: '{{name}}が値下げされました',
    body: '{{date}}付で、{{oldPrice}}から{{newPrice}}になりました。',
  },
  generic: {
    usage: { title: 'まもなく請求日です', body: 'Senteiを開いて、質問に1つお答えください。' },
    trial: {
      title: '無料体験がまもなく終了します',
      body: 'Senteiを開いて、続けるか解約するか選びましょう。',
    },
    cancelReminder: { title: 'まもなく解約予定日です', body: 'Senteiを開いてご確認ください。' },
    priceRise: { title: '料金が変わりました', body: 'Senteiを開いて新しい料金をご確認ください。' },
    openApp: {
      title: '引き続き通知を受け取るには',
      body: 'Senteiを一度開いてください。この先の通知を準備します。',
    },
  },
  openAppChannel: '通知の継続',
};
