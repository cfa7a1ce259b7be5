import type { about as en } from '../en/about';
import type { Translation } from '../Translation';

export const about: Translation<typeof en> = {
  title: 'Senteiについて',
  appVersion: 'Sentei {{version}}',
  catalogVersion: 'カタログ 第{{version}}版\n{{date}}更新',
  sections: { privacy: 'プライバシー', services: 'サービスと料金' },
  statements: {
    storage: {
      title: 'データはこの端末に保存',
      message:
        'アカウント登録も、銀行やカードとの連携もありません。入力した内容が開発者に送られることはなく、アクセス解析も行いません。',
    },
    backups: {
      title: 'バックアップと機種変更',
      message:
        'iPhone本体のバックアップや機種変更時のデータ移行には、Senteiのデータが含まれることがあります。Androidのクラウドバックアップには含まれません。書き出したバックアップやCSVは、暗号化されずに選んだ送り先へ渡ります。',
    },
    network: {
      title: '通信するとき',
      message:
        '通信するのは、最新の料金を確認するときと、App StoreやGoogle PlayでPlusを購入・確認するときだけです。料金の確認でサブスクの内容は送信しません（通常のウェブ閲覧と同じく、IPアドレスは配信元に伝わります）。決済はストアが行うため、カード情報は開発者に届きません。リンクはSenteiの外で開きます。',
    },
    ads: {
      title: '追跡しない広告',
      message:
        '無料版に表示されるのは、アプリに内蔵されたPlusのご案内だけです。広告ネットワークは使っていません。',
    },
    prices: {
      title: '料金は目安です',
      message:
        '料金と解約ページのリンクは公開されている情報を集めたもので、各サービスの公式サイトとは照合していません。改定や支払い方法によって異なることがあります。お手続きの前に公式の情報をご確認いただき、違う場合は実際の金額を入力してください。',
    },
    trademarks: {
      title: '商標について',
      message:
        'サービス名とロゴの権利は、それぞれの権利者に帰属します。各サービスを識別する目的でのみ表示しており、Senteiは各社と提携しておらず、承認も受けていません。',
    },
  },
  credits: 'アイコンのクレジット',
  credit: {
    simpleIcons: 'サービスのロゴ。CC0 1.0（GitHub Copilotのみ © GitHub、MIT License）。',
    arcticons:
      'サービスのロゴ。作者はDonnnnoとArcticonsチーム、CC BY-SA 4.0。図形の結合、座標の丸め、線幅の変更をしています。',
    arcticonsLicense: 'Arcticonsと、その改変版のライセンスです。',
    materialDesignIcons: '画面のアイコン。作者はPictogrammers、Apache License 2.0。',
  },
};
