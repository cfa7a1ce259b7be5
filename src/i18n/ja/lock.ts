import type { lock as en } from '../en/lock';
import type { Translation } from '../Translation';

export const lock: Translation<typeof en> = {
  title: 'Senteiはロック中',
  message: 'サブスクを見るには、ロックを解除してください。',
  unlock: 'ロックを解除',
  unlockFailed: '認証できませんでした。\n再認証かパスコードで解除してください。',
  unlockPrompt: 'Senteiのロックを解除',
  enablePrompt: 'ロックをオンにします',
  disablePrompt: 'ロックをオフにします',
  changeFailed: '認証できなかったため、ロックの設定は変更していません。',
  passcodeRequired: '端末にパスコードを設定すると使えます。',
  turnedOffTitle: 'ロックをオフにしました',
  turnedOffMessage:
    'この端末にパスコードが設定されていないため、認証ができません。パスコードを設定してから、「設定」でロックをオンにしてください。',
};
