import { useState } from 'react';

import { useFlowStore } from './flowStore';

/** The state of a screen's own sheet. It closes when a flow sheet opens, as from a notification. */
export function useScreenSheet<Kind extends string>(): [Kind | null, (kind: Kind | null) => void] {
  const [kind, setKind] = useState<Kind | null>(null);
  const isReplaced = useFlowStore((state) => kind !== null && state.sheet !== null);
  if (isReplaced) {
    setKind(null);
  }
  return [kind, setKind];
}
