import type { WidgetService } from '../WidgetService';
import NativeWidget from './specs/NativeWidget';

export function createWidgetService(): WidgetService {
  return {
    setTimeline: (timeline) => {
      NativeWidget.setTimeline(JSON.stringify(timeline));
    },
  };
}
