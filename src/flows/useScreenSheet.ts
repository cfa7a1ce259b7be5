import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useFlowStore } from './flowStore';

/**
 * The state of a screen's own sheet. It closes when a flow sheet or another screen opens, as
 * either can from a notification.
 */
export function useScreenSheet<Kind extends string>(): [Kind | null, (kind: Kind | null) => void] {
  const navigation = useNavigation();
  const [kind, setKind] = useState<Kind | null>(null);
  const isReplaced = useFlowStore((state) => kind !== null && state.sheet !== null);
  if (isReplaced) {
    setKind(null);
  }
  useEffect(
    () => (kind === null ? undefined : navigation.addListener('blur', () => setKind(null))),
    [kind, navigation],
  );
  return [kind, setKind];
}
