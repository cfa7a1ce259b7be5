import type { priceChanges as en } from '../en/priceChanges';
import type { Translation } from '../Translation';

export const priceChanges: Translation<typeof en> = {
  riseTitle: '{{name}}が{{amount}}値上げ',
  fallTitle: '{{name}}が{{amount}}値下げ',
  noticeMessage: '{{newPrice}}に改定（以前は{{oldPrice}}）',
  historyTitle: '料金の改定履歴',
  customPriceNote: '公式料金の履歴です。登録している金額は変更していません。',
  offerTitle: '値上げのお知らせ',
  offerMessage: '次の改定から通知',
};
