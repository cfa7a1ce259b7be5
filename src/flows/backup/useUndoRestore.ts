import { useAppActions } from '../../store/useAppStore';
import { useFlowStoreApi } from '../flowStore';

/** Returns a function that undoes the latest restore and has `BackupFlow` report the outcome. */
export function useUndoRestore(): () => void {
  const { undoRestore } = useAppActions();
  const flowStore = useFlowStoreApi();
  return () => {
    const kind = undoRestore();
    if (kind !== 'writeFailed') {
      flowStore.setState({ sheet: null, restoreOutcome: { kind } });
    }
  };
}
