import { ApplyFlow } from './apply/ApplyFlow';
import { CancellationFlow } from './cancellation/CancellationFlow';
import { MarkCancelledSheet } from './cancellation/MarkCancelledSheet';

/** What spans screens. Mounted once, above the navigator. */
export function Flows() {
  return (
    <>
      <MarkCancelledSheet />
      <CancellationFlow />
      <ApplyFlow />
    </>
  );
}
