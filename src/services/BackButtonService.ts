import type { Unsubscribe } from './Unsubscribe';

export interface BackButtonService {
  /** Handlers run newest first, until one returns true to consume the Android Back press. */
  onBackPress: (handler: () => boolean) => Unsubscribe;
}
