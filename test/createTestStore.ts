import { createFakeServices } from '../dev/fakes/createFakeServices';
import type { AppStoreState } from '../src/store/appStoreState';
import { createAppStore } from '../src/store/createAppStore';
import { buildStoredData } from './builders';
import { FIXTURE_CATALOG_FILE } from './fixtureCatalog';

/** Creates a store on the fakes, without the UI. `now` is local time. */
export function createTestStore(
  data: Parameters<typeof buildStoredData>[0] = {},
  now = '2027-01-11T10:00',
) {
  const services = createFakeServices({ bundledCatalog: FIXTURE_CATALOG_FILE, now });
  services.storage.setString('data', JSON.stringify(buildStoredData(data)));
  const store = createAppStore(services);

  return {
    services,
    store,
    actions: store.actions,
    getData: () => store.getState().data,
    select: <Value>(selector: (state: AppStoreState) => Value) => selector(store.getState()),
    /** Sets the clock and refreshes the store's date, as the app does on a new day. */
    setNow: (nextNow: string) => {
      services.clock.setNow(nextNow);
      store.actions.refreshToday();
    },
  };
}
