import { ApplyFlow } from './apply/ApplyFlow';
import { BackupFlow } from './backup/BackupFlow';
import { CancellationFlow } from './cancellation/CancellationFlow';
import { MarkCancelledSheet } from './cancellation/MarkCancelledSheet';
import { useFlowStore } from './flowStore';
import { NotificationRouter } from './notifications/NotificationRouter';
import { TrialSheet } from './trial/TrialSheet';
import { UsageSheet } from './usage/UsageSheet';

/** The flows that span screens. Mounted once, above the navigator. */
export function Flows() {
  const sheet = useFlowStore((state) => state.sheet);
  return (
    <>
      {sheet?.kind === 'usage' && (
        <UsageSheet key={sheet.subscriptionIds.join()} subscriptionIds={sheet.subscriptionIds} />
      )}
      {sheet?.kind === 'trial' && <TrialSheet subscriptionId={sheet.subscriptionId} />}
      <MarkCancelledSheet />
      <CancellationFlow />
      <ApplyFlow />
      <BackupFlow />
      <NotificationRouter />
    </>
  );
}
