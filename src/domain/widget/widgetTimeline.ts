import type { IsoDate } from '../dates/dateSchemas';
import type { Settings } from '../settings/settingsSchema';

interface WidgetCharge {
  name: string;
  dateText: string;
  amountText: string;
  /** `#RRGGBB` of the bar beside the name. */
  color: string;
}

/** Every text is translated and formatted, so native code only draws it. */
export type WidgetContent =
  | { kind: 'empty' | 'locked'; message: string }
  | {
      kind: 'summary';
      title: string;
      totalText: string;
      /** The change from last month, with its arrow. Null without a previous month. */
      difference: { direction: 'up' | 'down' | 'none'; text: string } | null;
      /** The small widget's line above the first charge. */
      nextChargeLabel: string;
      /** At most three, soonest first. */
      charges: WidgetCharge[];
      /** The medium widget's last line. */
      footerText: string;
      accessibilityLabel: string;
    };

export interface WidgetEntry {
  /** The entry applies from this local date until the next entry's. */
  date: IsoDate;
  content: WidgetContent;
}

export interface WidgetTimeline {
  colorScheme: Settings['colorScheme'];
  /** `#RRGGBB` of the accent colour in each scheme. */
  accentColors: { light: string; dark: string };
  /** In date order and never empty. The first entry also applies before its date. */
  entries: WidgetEntry[];
}
