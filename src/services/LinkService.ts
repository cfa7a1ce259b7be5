export interface LinkService {
  /** Opens `url` outside the app. Rejects if nothing can open it. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
}
