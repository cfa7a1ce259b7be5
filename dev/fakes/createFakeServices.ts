import type { CatalogFile } from '../../src/domain/catalog/catalogSchema';
import { createFakeAds } from './fakeAds';
import { createFakeAppearance } from './fakeAppearance';
import { createFakeAppIcon } from './fakeAppIcon';
import { createFakeAppState } from './fakeAppState';
import { createFakeAuthentication } from './fakeAuthentication';
import { createFakeBackButton } from './fakeBackButton';
import { createFakeCatalogClient } from './fakeCatalogClient';
import { createFakeClock } from './fakeClock';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeDevice, type DeviceState, NEW_INSTALL_STATE } from './fakeDevice';
import { createFakeFiles, type FileTransfer } from './fakeFiles';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocale } from './fakeLocale';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePrivacyOverlay } from './fakePrivacyOverlay';
import { createFakePurchases } from './fakePurchases';
import { createFakeStorage, type StorageBackend } from './fakeStorage';
import { createFakeSystemUi } from './fakeSystemUi';
import { createFakeWidget } from './fakeWidget';

export interface FakeServicesOptions {
  bundledCatalog: CatalogFile;
  /** A string without an offset is local time. */
  now?: Date | string;
  /** True to follow `Date.now()`. By default the clock moves only through its controls. */
  isClockRunning?: boolean;
  deviceState?: Partial<DeviceState>;
  storageBackend?: StorageBackend;
  fileTransfer?: FileTransfer;
  onOpenUrl?: (url: string) => void;
  /** Resolves when a system prompt closes. By default it closes at once. */
  waitForUser?: () => Promise<void>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns `AppServices` with each fake's controls, and the `device` and `systemUi` they share. */
export function createFakeServices(options: FakeServicesOptions) {
  const device = createFakeDevice(options.deviceState);
  const clock = createFakeClock(device, options.isClockRunning ?? false);
  if (options.now !== undefined) {
    clock.setNow(options.now);
  }
  const appState = createFakeAppState(device);
  const systemUi = createFakeSystemUi(device, options.waitForUser ?? (() => Promise.resolve()));
  const storage = createFakeStorage(device, options.storageBackend);

  /** Erases what belongs to the installed app. The store account keeps its purchase. */
  function uninstallApp(): void {
    storage.clear();
    device.setState(NEW_INSTALL_STATE);
  }

  return {
    uninstallApp,
    device,
    systemUi,
    ads: createFakeAds(),
    appearance: createFakeAppearance(device),
    appIcon: createFakeAppIcon(device),
    appState,
    authentication: createFakeAuthentication(device, systemUi),
    backButton: createFakeBackButton(),
    bundledCatalog: options.bundledCatalog,
    catalogClient: createFakeCatalogClient(),
    clock,
    DatePicker: FakeDatePicker,
    files: createFakeFiles(device, systemUi, options.fileTransfer),
    haptics: createFakeHaptics(),
    links: createFakeLinks(device, appState, options.onOpenUrl),
    locale: createFakeLocale(device),
    notifications: createFakeNotifications(device, clock, systemUi),
    privacyOverlay: createFakePrivacyOverlay(device),
    purchases: createFakePurchases(device, systemUi),
    storage,
    widget: createFakeWidget(device, clock),
  };
}
