import { useCallback, useMemo, useState } from 'react';

import { listMonthCharges } from '../../domain/calendar/monthCharges';
import { addMonths, MONTHS_PER_YEAR, toMonthKey } from '../../domain/dates/calendar';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import { selectRecords, selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';

export function useCalendar() {
  const today = useAppStore(selectToday);
  const records = useAppStore(selectRecords);
  const reviewEvents = useAppStore((state) => state.data.reviewEvents);
  const [monthOffset, setMonthOffset] = useState(0);
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const month = addMonths(toMonthKey(today), monthOffset);

  const charges = useMemo(
    () => listMonthCharges({ records, reviewEvents, month, today }),
    [records, reviewEvents, month, today],
  );

  const toggleDate = useCallback((date: IsoDate) => {
    setPickedDate((currentDate) => (currentDate === date ? null : date));
  }, []);

  function moveMonth(monthCount: number) {
    setMonthOffset(monthOffset + monthCount);
    setPickedDate(null);
  }

  return {
    today,
    month,
    charges,
    isCurrentMonth: monthOffset === 0,
    isLastMonth: monthOffset === MONTHS_PER_YEAR,
    // `month` advances with `today`, which can leave `pickedDate` outside it.
    selectedDate: pickedDate !== null && toMonthKey(pickedDate) === month ? pickedDate : null,
    toggleDate,
    moveMonth,
  };
}

export type CalendarState = ReturnType<typeof useCalendar>;
