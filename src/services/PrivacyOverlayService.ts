export interface PrivacyOverlayService {
  /** While enabled, the app switcher shows none of the app's content. */
  setEnabled: (isEnabled: boolean) => void;
}
