import type { priceChanges as en } from '../en/priceChanges';
import type { Translation } from '../Translation';

export const priceChanges: Translation<typeof en> = {
  riseTitle: '{{name}}が{{amount}}値上げ',
  fallTitle: '{{name}}が{{amount}}値下げ',
  noticeMessage: '{{oldPrice}}から{{newPrice}}に',
  historyTitle: '料金の改定履歴',
  customPriceNote: '公式料金の履歴です。登録している金額は変更していません。',
  offerTitle: '次の値上げを見逃さない',
  offerMessage: '料金が変わったら通知します',
};
