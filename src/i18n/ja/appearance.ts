import type { appearance as en } from '../en/appearance';
import type { Translation } from '../Translation';

export const appearance: Translation<typeof en> = {
  preview: '「{{name}}」のプレビュー',
  previewHint: 'カラーはプレビューで自由に試せます。',
  color: { title: 'テーマカラー', option: '{{name}}のカラー' },
  icon: { title: 'アプリアイコン', option: '{{name}}のアイコン' },
  names: { violet: 'すみれ', ocean: 'うみ', emerald: 'ひすい', sakura: 'さくら', amber: 'こはく' },
  unlock: 'Plusで着せ替える',
  mayCloseTitle: 'アイコンを変更しますか？',
  mayCloseMessage:
    '変更時にアプリが終了することがあります。データは保存されているので、もう一度開いてください。',
  changeIcon: '変更する',
  refusedTitle: 'アイコンを変更できませんでした',
  refusedMessage: '端末で変更が許可されませんでした。しばらくしてからもう一度お試しください。',
};
