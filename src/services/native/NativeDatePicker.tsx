import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { toIsoDate, toLocalDateTime } from '../../domain/dates/calendar';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import type { DatePickerProps } from '../DatePicker';

/** Local noon exists on every day, unlike a midnight that a daylight-saving change skips. */
function toLocalNoon(date: IsoDate): Date {
  return toLocalDateTime(date, 12);
}

function toNativeDates({ value, minimumDate }: DatePickerProps) {
  return {
    value: toLocalNoon(value),
    minimumDate: minimumDate === undefined ? undefined : toLocalNoon(minimumDate),
  };
}

function IosCalendar(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...toNativeDates(props)}
      mode="date"
      display="inline"
      locale={props.language}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onSelect(toIsoDate(date))}
    />
  );
}

/** Opens the dialog once per mount. The library's component reopens it when a callback changes. */
function AndroidDialog(props: DatePickerProps) {
  const getNativeDates = useEffectEvent(() => toNativeDates(props));
  const onSelect = useEffectEvent(props.onSelect);
  const onDismiss = useEffectEvent(props.onDismiss);

  useEffect(() => {
    let isMounted = true;

    // The library also reports the dismissal that the cleanup below causes.
    function handleDismiss() {
      if (isMounted) {
        onDismiss();
      }
    }

    DateTimePickerAndroid.open({
      ...getNativeDates(),
      mode: 'date',
      onValueChange: (_event, date) => {
        onSelect(toIsoDate(date));
        handleDismiss();
      },
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });

    return () => {
      isMounted = false;
      // Rejects only when the activity, and the dialog with it, is already gone.
      DateTimePickerAndroid.dismiss('date').catch(() => false);
    };
  }, []);

  return null;
}

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosCalendar {...props} />;
}
