import { createStore, useStore } from 'zustand';

import { createRequiredContext } from '../createRequiredContext';
import type { Backup } from '../domain/backup/backupFile';
import type { Undo } from '../store/actionContext';
import type { ExportKind } from './backup/buildExportFile';

/** A sheet that any screen or notification can open. One is open at a time. */
type FlowSheet =
  | { kind: 'usage'; subscriptionIds: string[] }
  | { kind: 'export'; exportKind: ExportKind }
  | { kind: 'restore'; backup: Backup }
  | { kind: 'trial'; subscriptionId: string }
  | { kind: 'markCancelled'; subscriptionId: string };

export type RestoreOutcome =
  { kind: 'restored'; wasLockEnabled: boolean } | { kind: 'undone' | 'copyUnreadable' };

interface FlowState {
  sheet: FlowSheet | null;
  /** One undo function per write of the latest review, latest first. Empty after a restart. */
  reviewUndoStack: Undo[];
  /** The URL of the current cancellation's page, if opening it failed. */
  failedCancellationUrl: string | null;
  /** The outcome of a restore or its undo that has not been reported yet. */
  restoreOutcome: RestoreOutcome | null;
  openSheet: (sheet: FlowSheet) => void;
  closeSheet: () => void;
}

export function createFlowStore() {
  return createStore<FlowState>((set) => ({
    sheet: null,
    reviewUndoStack: [],
    failedCancellationUrl: null,
    restoreOutcome: null,
    openSheet: (sheet) => set({ sheet }),
    closeSheet: () => set({ sheet: null }),
  }));
}

const [FlowContext, useFlowStoreApi] =
  createRequiredContext<ReturnType<typeof createFlowStore>>('Flow');

export { FlowContext, useFlowStoreApi };

export function useFlowStore<Selection>(selector: (state: FlowState) => Selection): Selection {
  return useStore(useFlowStoreApi(), selector);
}
