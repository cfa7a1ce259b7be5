import { useEffect } from 'react';

import { useFlowStore } from './flowStore';

/** Clears the flow sheet when it has nothing to show, or it would block every other sheet. */
export function useCloseSheetWhen(isEmpty: boolean): void {
  const closeSheet = useFlowStore((state) => state.closeSheet);
  useEffect(() => {
    if (isEmpty) {
      closeSheet();
    }
  }, [isEmpty, closeSheet]);
}
