import type { Unsubscribe } from './Unsubscribe';

export type AppState = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getState: () => AppState;
  onChange: (handler: (state: AppState) => void) => Unsubscribe;
}
