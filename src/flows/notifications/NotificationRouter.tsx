import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';

import type { OpenedNotification } from '../../services/NotificationService';
import { useServices } from '../../services/useServices';
import { useAppStore } from '../../store/useAppStore';
import { useIsLocked } from '../lock/useIsLocked';
import { useOpenTap } from './useOpenTap';

/** Holds notification taps until the app can show them. Mount it after the navigator. */
export function NotificationRouter() {
  const { appState, notifications } = useServices();
  const openTap = useEffectEvent(useOpenTap());
  const [taps, setTaps] = useState<OpenedNotification[]>([]);
  const openedTapCountRef = useRef(0);

  const isLocked = useIsLocked();
  // A tap can arrive before the app becomes active, which is when the lock and `today` update.
  const isActive = useSyncExternalStore(appState.onChange, appState.getState) === 'active';
  const hasMainRoutes = useAppStore((state) => state.data.settings.isOnboardingComplete);
  const isReady = isActive && !isLocked && hasMainRoutes;

  useEffect(
    () => notifications.onOpen((tap) => setTaps((earlierTaps) => [...earlierTaps, tap])),
    [notifications],
  );

  useEffect(() => {
    if (isReady) {
      const newTaps = taps.slice(openedTapCountRef.current);
      openedTapCountRef.current = taps.length;
      newTaps.forEach((tap) => openTap(tap));
    }
  }, [isReady, taps]);

  return null;
}
