import { TrialNotice } from '../../../flows/trial/TrialNotice';
import { selectEndingTrials } from '../../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../../store/useAppStore';

/** Further trials get their card as the earlier ones are decided. */
const MAX_NOTICE_COUNT = 3;

export function EndingTrialNotices() {
  return useAppStore(selectEndingTrials)
    .slice(0, MAX_NOTICE_COUNT)
    .map((trial) => <TrialNotice key={trial.id} trial={trial} />);
}
