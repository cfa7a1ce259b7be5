import type { trial as en } from '../en/trial';
import type { Translation } from '../Translation';

export const trial: Translation<typeof en> = {
  title: '{{name}}の無料体験は\n{{date}}に終了します',
  cancelBy: 'その後は{{price}}です。{{date}}までに解約すれば料金はかかりません。',
  cancelNow:
    'その後は{{price}}です。今日請求されることがあるため、続けない場合はすぐに解約してください。',
  totalIfContinued: '続けた場合の月額合計',
  studentPlanTitle: '学割でもっとお得に',
  studentPlanMessage: '{{plan}}・{{price}}',
  continuePaid: '有料で続ける',
  cancelTrial: '無料体験を解約する',
  continued: '{{name}}を合計に追加しました',
};
