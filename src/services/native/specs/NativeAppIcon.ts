import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** `iconName` is an `AccentColor`. Does nothing if that icon is already in use. */
  setIcon: (iconName: string) => Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SenteiAppIcon');
