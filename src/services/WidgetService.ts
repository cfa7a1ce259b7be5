import type { WidgetTimeline } from '../domain/widget/widgetTimeline';

export interface WidgetService {
  /** Stores `timeline` where the home-screen widgets read it, and redraws them. */
  setTimeline: (timeline: WidgetTimeline) => void;
}
