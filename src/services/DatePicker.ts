import type { ComponentType } from 'react';

import type { IsoDate } from '../domain/dates/dateSchemas';
import type { Language } from '../domain/settings/settingsSchema';

export interface DatePickerProps {
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  language: Language;
  accentColor: string;
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}

/** Open while mounted: an inline calendar on iOS and a system dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
