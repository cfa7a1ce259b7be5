import type { FakeServices } from '../fakes/createFakeServices';

/** The preview uses the real catalog client, so a control of the dev server replaces that fake. */
export interface PreviewDevice extends Omit<FakeServices, 'catalogClient'> {
  /** Serves a newer catalog, then returns to the app a day later, when its next check is due. */
  publishCatalogUpdate: () => void;
}

declare global {
  interface Window {
    /** For the control panel and Playwright. Set in the window that shows the app. */
    fakes: PreviewDevice;
  }
}
