import { useFlowStore } from '../flowStore';
import { ExportSheet } from './ExportSheet';
import { RestoreSheet } from './RestoreSheet';
import { useRestoreOutcome } from './useRestoreOutcome';

export function BackupFlow() {
  const sheet = useFlowStore((state) => state.sheet);
  useRestoreOutcome();
  return (
    <>
      {sheet?.kind === 'export' && <ExportSheet exportKind={sheet.exportKind} />}
      {sheet?.kind === 'restore' && <RestoreSheet backup={sheet.backup} />}
    </>
  );
}
