import catalogJson from '../../catalog/catalog.json';
import { catalogFileSchema } from '../../src/domain/catalog/catalogSchema';
import { toIsoDate } from '../../src/domain/dates/calendar';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { SYSTEM_SETTINGS_URL } from '../fakes/fakeLinks';
import { buildScenario } from '../scenarios/buildScenario';
import { browserFileTransfer } from './browserFileTransfer';
import {
  appStorageBackend,
  eraseDevice,
  loadDeviceState,
  loadSeed,
  saveCatalogUpdate,
  saveDeviceState,
  saveSeed,
} from './browserStorage';
import type { PreviewDevice } from './PreviewDevice';
import type { UrlParameters } from './urlParameters';

const SYSTEM_UI_DURATION_MS = 400;

function waitForSystemUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SYSTEM_UI_DURATION_MS));
}

function serializeSeed(parameters: UrlParameters): string {
  const { scenario, subscriptionCount, answerYearCount, now, plus } = parameters;
  return JSON.stringify({ scenario, subscriptionCount, answerYearCount, now, plus });
}

function applySeed(fakes: FakeServices, parameters: UrlParameters): void {
  if (parameters.plus) {
    fakes.purchases.setOwned(true);
  }
  if (parameters.scenario) {
    const data = buildScenario(parameters.scenario, {
      ...parameters,
      catalogFile: fakes.bundledCatalog,
      language: fakes.locale.getDeviceLanguage(),
      now: fakes.clock.getNow(),
    });
    const settings = { ...data.settings, plus: parameters.plus };
    fakes.storage.setString('data', JSON.stringify({ ...data, settings }));
    fakes.notifications.setPermission('granted');
  }
}

/** Builds the fakes over the browser's storage, files, tabs, language and colour scheme. */
export function createPreviewDevice(parameters: UrlParameters): PreviewDevice {
  // The parameters apply once, so that a reload keeps the user's changes.
  const seed = serializeSeed(parameters);
  const isNewSeed = seed !== loadSeed();
  if (isNewSeed && parameters.scenario) {
    eraseDevice();
  }

  const language = navigator.language.startsWith('ja') ? 'ja' : 'en';
  const fakes = createFakeServices({
    bundledCatalog: catalogFileSchema.parse(catalogJson),
    now: isNewSeed ? parameters.now : undefined,
    isClockRunning: true,
    deviceState: { ...loadDeviceState(), appState: 'active', colorSchemeOverride: null, language },
    storageBackend: appStorageBackend,
    fileTransfer: browserFileTransfer,
    waitForUser: waitForSystemUi,
    onOpenUrl: openTab,
  });

  function updateAppState(): void {
    fakes.appState.setState(document.hidden ? 'background' : 'active');
  }

  function openTab(url: string): void {
    if (url !== SYSTEM_SETTINGS_URL) {
      window.open(url, '_blank', 'noopener');
    }
    // If the new tab does not hide this page, no visibilitychange event ends the background state.
    void waitForSystemUi().then(updateAppState);
  }

  const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
  function updateColorScheme(): void {
    fakes.appearance.setSystemColorScheme(darkSchemeQuery.matches ? 'dark' : 'light');
  }

  fakes.device.subscribe(saveDeviceState);
  document.addEventListener('visibilitychange', updateAppState);
  darkSchemeQuery.addEventListener('change', updateColorScheme);
  updateColorScheme();
  if (parameters.fontScale) {
    fakes.appearance.setFontScale(parameters.fontScale);
  }
  if (isNewSeed) {
    applySeed(fakes, parameters);
    saveSeed(seed);
  }

  const { documentElement } = document;
  documentElement.lang = language;
  documentElement.style.setProperty('--inset-top', `${parameters.insetTop}px`);
  documentElement.style.setProperty('--inset-bottom', `${parameters.insetBottom}px`);

  return {
    ...fakes,
    publishCatalogUpdate() {
      fakes.appState.setState('background');
      fakes.clock.advanceDays(1);
      saveCatalogUpdate(toIsoDate(fakes.clock.getNow()));
      fakes.appState.setState('active');
    },
  };
}
