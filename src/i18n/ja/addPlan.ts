import type { addPlan as en } from '../en/addPlan';
import type { Translation } from '../Translation';

export const addPlan: Translation<typeof en> = {
  plan: 'プラン',
  seats: '最大{{seatCount}}人',
  monthlyEquivalent: '月あたり{{price}}',
  priceSource: '{{month}}時点の料金です。{{note}}',
  useOwnPrice: '料金が違う場合',
  useListedPrice: '掲載の料金に戻す',
  ownPrice: '実際の料金',
  duplicateTitle: '{{name}}は登録済みです',
  duplicateMessage: '保存すると、別の契約として追加します。',
};
