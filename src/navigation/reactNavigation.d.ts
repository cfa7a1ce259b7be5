import type { RootStackParamList } from './routes';

// Types `useNavigation()` in screens and flows.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {
      Onboarding: undefined;
    }
  }
}
