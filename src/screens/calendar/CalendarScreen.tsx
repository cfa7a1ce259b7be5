import { Screen } from '../../components/layout/Screen';
import { CalendarHeader } from './CalendarHeader';
import { CalendarList } from './CalendarList';
import { useCalendar } from './useCalendar';

export function CalendarScreen() {
  const calendar = useCalendar();
  return (
    <Screen header={<CalendarHeader calendar={calendar} />}>
      {/* The key returns the list to its top when the month changes. */}
      <CalendarList key={calendar.month} calendar={calendar} />
    </Screen>
  );
}
