import appConfig from '../../../app.json';
import bundledCatalog from '../../../catalog/catalog.json';
import type { CatalogFile } from '../../domain/catalog/catalogSchema';
import type { AppServices } from '../AppServices';
import { createBundledAdService } from '../createBundledAdService';
import { createCatalogClient } from '../createCatalogClient';
import { createAppearanceService } from './createAppearanceService';
import { createAppIconService } from './createAppIconService';
import { createAppStateService } from './createAppStateService';
import { createAuthenticationService } from './createAuthenticationService';
import { createBackButtonService } from './createBackButtonService';
import { createClockService } from './createClockService';
import { createFileService } from './createFileService';
import { createHapticsService } from './createHapticsService';
import { createLinkService } from './createLinkService';
import { createLocaleService } from './createLocaleService';
import { createNotificationService } from './createNotificationService';
import { createPrivacyOverlayService } from './createPrivacyOverlayService';
import { createPurchaseService } from './createPurchaseService';
import { createStorageService } from './createStorageService';
import { createWidgetService } from './createWidgetService';
import { NativeDatePicker } from './NativeDatePicker';
import { parseCatalogBaseUrl } from './parseCatalogBaseUrl';

/** Call once, at start-up: it registers the process-wide notification handlers. */
export function createNativeServices(): AppServices {
  const clock = createClockService();

  return {
    ads: createBundledAdService(clock),
    appearance: createAppearanceService(),
    appIcon: createAppIconService(),
    appState: createAppStateService(),
    authentication: createAuthenticationService(),
    backButton: createBackButtonService(),
    // CI validates the bundled catalog against its schema, so launch does not.
    bundledCatalog: bundledCatalog as CatalogFile,
    catalogClient: createCatalogClient(parseCatalogBaseUrl(appConfig.catalogBaseUrl)),
    clock,
    DatePicker: NativeDatePicker,
    files: createFileService(),
    haptics: createHapticsService(),
    links: createLinkService(),
    locale: createLocaleService(),
    notifications: createNotificationService(),
    privacyOverlay: createPrivacyOverlayService(),
    purchases: createPurchaseService(),
    storage: createStorageService(),
    widget: createWidgetService(),
  };
}
