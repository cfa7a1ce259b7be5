import { createStore, useStore } from 'zustand';

import { createRequiredContext } from '../createRequiredContext';

/** A sheet that any screen or notification can open. One is open at a time. */
export type FlowSheet =
  | { kind: 'usage'; subscriptionIds: string[] }
  | { kind: 'trial'; subscriptionId: string }
  | { kind: 'markCancelled'; subscriptionId: string };

interface FlowState {
  sheet: FlowSheet | null;
  openSheet: (sheet: FlowSheet) => void;
  closeSheet: () => void;
}

export function createFlowStore() {
  return createStore<FlowState>((set) => ({
    sheet: null,
    openSheet: (sheet) => set({ sheet }),
    closeSheet: () => set({ sheet: null }),
  }));
}

const [FlowContext, useFlowStoreApi] =
  createRequiredContext<ReturnType<typeof createFlowStore>>('Flow');

export { FlowContext };

export function useFlowStore<Selection>(selector: (state: FlowState) => Selection): Selection {
  return useStore(useFlowStoreApi(), selector);
}
