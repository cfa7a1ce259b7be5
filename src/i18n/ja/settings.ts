import type { settings as en } from '../en/settings';
import type { Translation } from '../Translation';

export const settings: Translation<typeof en> = {
  plusTitle: 'Sentei Plus',
  plusOffer: '買い切りでずっと使える',
  plusOwned: 'ご購入ありがとうございます',
  status: 'ご職業',
  notifications: '通知',
  permissionTitle: '通知がオフです',
  permissionMessage: '端末の設定で通知を許可してください',
  permissionAction: 'オンにする',
  notify: {
    usage: '利用状況の確認',
    trial: '無料体験の終了',
    cancelReminder: '解約リマインダー',
    priceRise: '値上げのお知らせ',
  },
  notifyHint: {
    usage: '請求日の3日前',
    trial: '終了日の2日前',
    cancelReminder: '解約予定日の前日',
    priceRise: '公式料金が上がったとき',
  },
  privacy: 'プライバシー',
  lock: {
    faceId: 'Face IDでロック',
    touchId: 'Touch IDでロック',
    biometrics: '生体認証でロック',
    passcode: 'パスコードでロック',
    none: 'アプリのロック',
  },
  lockHint: '通知・ウィジェットの内容も保護',
  display: '表示',
  language: '言語',
  languages: { system: '自動', en: 'English', ja: '日本語' },
  colorScheme: '外観モード',
  colorSchemes: { system: '自動', light: 'ライト', dark: 'ダーク' },
  appearance: 'アイコンとカラー',
  app: 'アプリ情報',
  about: 'Senteiについて',
  aboutHint: 'プライバシー、料金情報、クレジット',
};
