import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Stores `timelineJson`, a serialized `WidgetTimeline`, and redraws the widgets. */
  setTimeline: (timelineJson: string) => void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SenteiWidget');
