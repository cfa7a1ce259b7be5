import type { CatalogFile } from '../domain/catalog/catalogSchema';
import type { AdService } from './AdService';
import type { AppearanceService } from './AppearanceService';
import type { AppIconService } from './AppIconService';
import type { AppStateService } from './AppStateService';
import type { AuthenticationService } from './AuthenticationService';
import type { BackButtonService } from './BackButtonService';
import type { CatalogClient } from './CatalogClient';
import type { ClockService } from './ClockService';
import type { DatePicker } from './DatePicker';
import type { FileService } from './FileService';
import type { HapticsService } from './HapticsService';
import type { LinkService } from './LinkService';
import type { LocaleService } from './LocaleService';
import type { NotificationService } from './NotificationService';
import type { PrivacyOverlayService } from './PrivacyOverlayService';
import type { PurchaseService } from './PurchaseService';
import type { StorageService } from './StorageService';
import type { WidgetService } from './WidgetService';

/** Everything that the app takes from outside. Each entry point hands one to `<App>`. */
export interface AppServices {
  ads: AdService;
  appearance: AppearanceService;
  appIcon: AppIconService;
  appState: AppStateService;
  authentication: AuthenticationService;
  backButton: BackButtonService;
  bundledCatalog: CatalogFile;
  catalogClient: CatalogClient;
  clock: ClockService;
  DatePicker: DatePicker;
  files: FileService;
  haptics: HapticsService;
  links: LinkService;
  locale: LocaleService;
  notifications: NotificationService;
  privacyOverlay: PrivacyOverlayService;
  purchases: PurchaseService;
  storage: StorageService;
  widget: WidgetService;
}
