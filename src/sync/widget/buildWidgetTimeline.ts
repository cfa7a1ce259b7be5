import { addDays } from '../../domain/dates/calendar';
import { getAccentColor } from '../../domain/settings/getAccentColor';
import { getTimelineEndDate, listWidgetDays } from '../../domain/widget/listWidgetDays';
import type { WidgetEntry, WidgetTimeline } from '../../domain/widget/widgetTimeline';
import type { Localization } from '../../i18n/localization';
import type { AppStoreState } from '../../store/appStoreState';
import { createPalette } from '../../theme/palettes';
import { createSummaryBuilder } from './createSummaryBuilder';

type WidgetInputs = Pick<AppStoreState, 'data' | 'catalog' | 'today'>;

/** The labels are compared first, which avoids `JSON.stringify` for most entries. */
function isRepeated({ content }: WidgetEntry, previous?: WidgetEntry): boolean {
  const previousContent = previous?.content;
  return (
    content.kind === 'summary' &&
    previousContent?.kind === 'summary' &&
    content.accessibilityLabel === previousContent.accessibilityLabel &&
    JSON.stringify(content) === JSON.stringify(previousContent)
  );
}

function listEntries(
  { data, catalog, today }: WidgetInputs,
  localization: Localization,
  cardColors: string[],
): WidgetEntry[] {
  const { t } = localization;
  if (data.settings.lockEnabled) {
    return [{ date: today, content: { kind: 'locked', message: t('widget.openApp') } }];
  }
  if (data.subscriptions.length === 0) {
    return [{ date: today, content: { kind: 'empty', message: t('widget.empty') } }];
  }
  const buildSummary = createSummaryBuilder(catalog, localization, cardColors);
  const summaries = listWidgetDays(data, today)
    .map((day) => ({ date: day.date, content: buildSummary(day) }))
    .filter((entry, index, entries) => !isRepeated(entry, entries[index - 1]));
  // Without this entry the widget would show the last day's figures indefinitely.
  const expiry: WidgetEntry = {
    date: addDays(getTimelineEndDate(today), 1),
    content: { kind: 'empty', message: t('widget.openApp') },
  };
  return [...summaries, expiry];
}

export function buildWidgetTimeline(
  inputs: WidgetInputs,
  localization: Localization,
): WidgetTimeline {
  const { settings } = inputs.data;
  const light = createPalette('light', getAccentColor(settings));
  const dark = createPalette('dark', getAccentColor(settings));
  return {
    colorScheme: settings.colorScheme,
    accentColors: { light: light.primaryFill, dark: dark.primaryFill },
    entries: listEntries(inputs, localization, [light.card, dark.card]),
  };
}
