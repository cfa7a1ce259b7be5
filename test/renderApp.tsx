import { act, render, screen, userEvent } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import type { DeviceState } from '../dev/fakes/fakeDevice';
import { App } from '../src/App';
import type { CatalogFile } from '../src/domain/catalog/catalogSchema';
import type { StoredData } from '../src/domain/data/dataSchema';
import type { Language } from '../src/domain/settings/settingsSchema';
import { buildStoredData } from './builders';
import { FIXTURE_CATALOG_FILE } from './fixtureCatalog';

// Once per test file: installing the timers again would drop the one that drains Reanimated's queue.
jest.useFakeTimers();

const DEFAULT_NOW = '2027-01-11T10:00';

/** Longer than a sheet or screen transition, and shorter than a toast stays on screen. */
const SETTLE_DURATION_MS = 1000;
const SETTLE_STEP_MS = 100;

interface TestServicesOptions {
  /** Stored before launch, with onboarding complete. Null is a new install. */
  data?: Parameters<typeof buildStoredData>[0] | null;
  /** A string without an offset is local time. */
  now?: Date | string;
  /** The device's language. */
  language?: Language;
  catalog?: CatalogFile;
  deviceState?: Partial<DeviceState>;
}

type RenderAppOptions = TestServicesOptions | { services: FakeServices };

/**
 * Builds a device whose clock follows Jest's fake timers. Unless `data` is null,
 * notifications are permitted, and the store account owns Plus if the settings have it.
 */
export function createTestServices(options: TestServicesOptions = {}): FakeServices {
  const { data = {}, now = DEFAULT_NOW, language = 'en', catalog = FIXTURE_CATALOG_FILE } = options;
  const services = createFakeServices({
    bundledCatalog: catalog,
    now,
    isClockRunning: true,
    deviceState: {
      language,
      notificationPermission: data ? 'granted' : 'notDetermined',
      plusOwnership: data?.settings?.plus ? 'owned' : 'notOwned',
      ...options.deviceState,
    },
  });
  if (data) {
    const settings = { catalogVersion: catalog.catalogVersion, ...data.settings };
    services.storage.setString('data', JSON.stringify(buildStoredData({ ...data, settings })));
  }
  return services;
}

/** Runs timers and promises for `durationMs`, rendering between steps as a device would. */
export async function advanceTimers(durationMs = SETTLE_DURATION_MS): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SETTLE_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, SETTLE_STEP_MS)));
  }
}

/** Runs a control of a fake that the app reacts to, and waits until the app has settled. */
export async function actOnDevice(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
  await advanceTimers();
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Launches the whole app on the fakes and resolves once it has settled. */
export async function renderApp(options: RenderAppOptions = {}) {
  const services = 'services' in options ? options.services : createTestServices(options);

  async function launchApp(): Promise<void> {
    services.appState.setState('active');
    render(<App services={services} />);
    await advanceTimers();
  }

  /** Ends the process. Storage and the device remain. */
  function closeApp(): void {
    screen.unmount();
  }

  await launchApp();

  return {
    services,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    launchApp,
    closeApp,
    relaunchApp: async () => {
      closeApp();
      await launchApp();
    },
    advanceDays: (dayCount: number) => actOnDevice(() => services.clock.advanceDays(dayCount)),
    setNow: (now: Date | string) => actOnDevice(() => services.clock.setNow(now)),
    enterBackground: () => actOnDevice(() => services.appState.setState('background')),
    enterForeground: () => actOnDevice(() => services.appState.setState('active')),
    pressBack: () => actOnDevice(services.backButton.press),
    readStoredData: () => JSON.parse(services.storage.getString('data') ?? 'null') as StoredData,
  };
}
