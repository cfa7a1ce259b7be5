import { useEffect, useState } from 'react';

/** The longest interval between the two taps of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** True for one double-tap interval after `stepKey` is first set and after each change of it. */
export function useIsTouchBlocked(stepKey: string | undefined): boolean {
  const [unblockedKey, setUnblockedKey] = useState<string>();

  useEffect(() => {
    if (stepKey === undefined) {
      return;
    }
    const timer = setTimeout(() => setUnblockedKey(stepKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);

  return stepKey !== undefined && stepKey !== unblockedKey;
}
