import { useEffect, useRef } from 'react';

import { addDays, toIsoDate, toLocalDateTime } from '../domain/dates/calendar';
import type { Unsubscribe } from '../services/Unsubscribe';
import { useServices } from '../services/useServices';
import { useAppActions } from '../store/useAppStore';
import { useForegroundEffect } from './useForegroundEffect';

/** Updates the store's `today` at midnight and on return to the foreground. */
export function useTodaySync(): void {
  const { clock } = useServices();
  const { refreshToday } = useAppActions();
  const cancelTimerRef = useRef<Unsubscribe>(null);

  // The timer is set again on each foreground, because the time zone may have changed.
  useForegroundEffect(function syncToday() {
    refreshToday();
    cancelTimerRef.current?.();
    const nextMidnight = toLocalDateTime(addDays(toIsoDate(clock.getNow()), 1), 0);
    cancelTimerRef.current = clock.setTimer(nextMidnight, syncToday);
  });

  useEffect(() => () => cancelTimerRef.current?.(), []);
}
