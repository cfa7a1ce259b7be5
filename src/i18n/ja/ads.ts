import type { ads as en } from '../en/ads';
import type { Translation } from '../Translation';

export const ads: Translation<typeof en> = {
  label: '広告',
  action: 'Plusを見る',
  messages: {
    budget: 'サブスクを予算内に整理',
    priceAlerts: '値上げを通知でお知らせ',
    cancelReminder: '通知で解約忘れを防止',
    noAds: '買い切りで広告を非表示に',
    appearance: 'アイコンと色を着せ替え',
  },
};
