import { BackupNotice } from './notices/BackupNotice';
import { EndingTrialNotices } from './notices/EndingTrialNotices';
import { PermissionNotice } from './notices/PermissionNotice';
import { PriceChangeNotice } from './notices/PriceChangeNotice';
import { UnconfirmedCancellationNotice } from './notices/UnconfirmedCancellationNotice';
import { UsageQuestionNotice } from './notices/UsageQuestionNotice';

/** The cards between the total and the list, most urgent first. Each decides whether it shows. */
export function HomeNotices() {
  return (
    <>
      <EndingTrialNotices />
      <UnconfirmedCancellationNotice />
      <UsageQuestionNotice />
      <PriceChangeNotice />
      <PermissionNotice />
      <BackupNotice />
    </>
  );
}
