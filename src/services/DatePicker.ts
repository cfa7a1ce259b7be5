import type { ComponentType } from 'react';

import type { IsoDate } from '../domain/dates/dateSchemas';
import type { Language } from '../domain/settings/settingsSchema';

export interface DatePickerProps {
  value: IsoDate;
  minimumDate?: IsoDate;
  language: Language;
  accentColor: string;
  /** The iOS calendar also reports each turn of its month and year wheels, and stays open. */
  onSelect: (date: IsoDate) => void;
  /** Called when the picker closes itself, with or without a selection. */
  onDismiss: () => void;
}

/** Open while mounted: an inline calendar on iOS and a system dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
