import { BackupNotice } from './notices/BackupNotice';
import { EndingTrialNotices } from './notices/EndingTrialNotices';
import { PermissionNotice } from './notices/PermissionNotice';
import { PriceChangeNotices } from './notices/PriceChangeNotices';
import { UnconfirmedCancellationNotice } from './notices/UnconfirmedCancellationNotice';
import { UsageQuestionNotice } from './notices/UsageQuestionNotice';

/** The cards between the total and the list, most urgent first. Each decides whether it shows. */
export function HomeNotices() {
  return (
    <>
      <EndingTrialNotices />
      <UnconfirmedCancellationNotice />
      <UsageQuestionNotice />
      <PriceChangeNotices />
      <PermissionNotice />
      <BackupNotice />
    </>
  );
}
