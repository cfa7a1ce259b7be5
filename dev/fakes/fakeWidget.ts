import { toIsoDate } from '../../src/domain/dates/calendar';
import type { WidgetContent, WidgetTimeline } from '../../src/domain/widget/widgetTimeline';
import type { ClockService } from '../../src/services/ClockService';
import type { WidgetService } from '../../src/services/WidgetService';
import type { FakeDevice } from './fakeDevice';

export interface FakeWidget extends WidgetService {
  getTimeline: () => WidgetTimeline | null;
  /** What the widget draws at the clock's current time. */
  getContent: () => WidgetContent | null;
}

export function createFakeWidget(device: FakeDevice, clock: ClockService): FakeWidget {
  return {
    setTimeline(widgetTimeline) {
      const dates = widgetTimeline.entries.map((entry) => entry.date);
      if (dates.length === 0 || dates.join() !== [...new Set(dates)].sort().join()) {
        throw new Error(`entries must be non-empty and in date order: [${dates.join(', ')}]`);
      }
      device.setState({ widgetTimeline });
    },
    getTimeline: () => device.getState().widgetTimeline,
    getContent() {
      const today = toIsoDate(clock.getNow());
      const entries = device.getState().widgetTimeline?.entries ?? [];
      const currentEntry = entries.filter((entry) => entry.date <= today).at(-1) ?? entries[0];
      return currentEntry?.content ?? null;
    },
  };
}
