import { buildSubscriptionInput, buildSubscriptionRecord } from '../../test/builders';
import { createTestStore } from '../../test/createTestStore';
import { FIXTURE_CATALOG_FILE } from '../../test/fixtureCatalog';
import { EMPTY_DATA } from '../domain/data/dataSchema';
import { createAppStore } from './createAppStore';

const record = buildSubscriptionRecord();

/** Returns services whose stored data is unreadable. */
function createCorruptServices({ hasLastGoodCopy = false } = {}) {
  const { services, actions } = createTestStore({ subscriptions: [record] });
  if (hasLastGoodCopy) {
    actions.saveLastGoodCopy();
  }
  services.storage.setString('data', '{broken');
  return services;
}

test('a first launch starts empty and stores nothing', () => {
  const { services } = createTestStore();
  services.storage.clear();

  const store = createAppStore(services);
  store.actions.refreshToday();

  expect(store.getState()).toMatchObject({ data: EMPTY_DATA, storageStatus: 'ok' });
  expect(services.storage.getString('data')).toBeNull();
});

test('a change survives a restart', () => {
  const { services, actions, getData } = createTestStore();

  actions.addSubscription(buildSubscriptionInput());

  expect(createAppStore(services).getState().data).toEqual(getData());
});

describe('a failed write', () => {
  test('changes nothing but hasWriteFailed, and tells the caller', () => {
    const { services, store, actions } = createTestStore();
    const stateBefore = store.getState();
    services.storage.setFailing(true);

    expect(actions.addSubscription(buildSubscriptionInput())).toEqual({ status: 'writeFailed' });
    expect(store.getState()).toEqual({ ...stateBefore, hasWriteFailed: true });
  });

  test('can be dismissed', () => {
    const { services, store, actions } = createTestStore();
    services.storage.setFailing(true);
    actions.updateSettings({ status: 'student' });

    actions.dismissWriteFailure();

    expect(store.getState().hasWriteFailed).toBe(false);
  });

  test('does not stop the date from advancing', () => {
    const { services, store, setNow } = createTestStore({ lastChangeMonth: '2027-01' });
    services.storage.setFailing(true);

    setNow('2027-02-01T00:00');

    expect(store.getState().today).toBe('2027-02-01');
  });
});

describe('unreadable data with a last good copy', () => {
  test('is preserved, and the copy is loaded', () => {
    const services = createCorruptServices({ hasLastGoodCopy: true });

    expect(createAppStore(services).getState()).toMatchObject({
      storageStatus: 'recovered',
      data: { subscriptions: [record] },
    });
    expect(services.storage.getString('unreadableData')).toBe('{broken');
  });

  test('never replaces the copy', () => {
    const services = createCorruptServices({ hasLastGoodCopy: true });
    const lastGoodText = services.storage.getString('lastGoodData');

    createAppStore(services).actions.saveLastGoodCopy();

    expect(services.storage.getString('lastGoodData')).toBe(lastGoodText);
  });

  test('is not reported again once the recovery is accepted', () => {
    const services = createCorruptServices({ hasLastGoodCopy: true });

    createAppStore(services).actions.acceptRecoveredData();

    expect(createAppStore(services).getState()).toMatchObject({
      storageStatus: 'ok',
      data: { subscriptions: [record] },
    });
  });
});

describe('data that the storage has discarded', () => {
  test('is recovered from the last good copy', () => {
    const services = createCorruptServices({ hasLastGoodCopy: true });
    services.storage.remove('data');

    expect(createAppStore(services).getState()).toMatchObject({
      storageStatus: 'recovered',
      data: { subscriptions: [record] },
    });
  });

  test('leaves a corrupt last good copy to export', () => {
    const services = createCorruptServices();
    services.storage.remove('data');
    services.storage.setString('lastGoodData', '{copy');
    const { actions } = createAppStore(services);

    actions.startEmpty();

    expect(actions.readUnreadableData()).toBe('{copy');
  });
});

describe('unreadable data without a last good copy', () => {
  test('refuses changes', () => {
    const services = createCorruptServices();
    const store = createAppStore(services);

    expect(store.getState().storageStatus).toBe('unreadable');
    expect(store.actions.updateSettings({ status: 'student' })).toBe(false);
    expect(services.storage.getString('data')).toBe('{broken');
  });

  test('accepts changes after startEmpty', () => {
    const { actions } = createAppStore(createCorruptServices());

    actions.startEmpty();

    expect(actions.updateSettings({ status: 'student' })).toBe(true);
  });

  test('is preserved by startEmpty if that failed at launch', () => {
    const services = createCorruptServices();
    services.storage.setFailing(true);
    const { actions } = createAppStore(services);
    services.storage.setFailing(false);

    actions.startEmpty();

    expect(services.storage.getString('unreadableData')).toBe('{broken');
  });

  test('is appended once to earlier unreadable data', () => {
    const services = createCorruptServices();
    services.storage.setString('unreadableData', '{earlier');

    createAppStore(services);
    createAppStore(services);

    expect(services.storage.getString('unreadableData')).toBe('{earlier\n{broken');
  });
});

test.each([
  ['a newer stored catalog is used', { catalogVersion: 3 }, 3],
  ['an older stored catalog is ignored', { catalogVersion: 1 }, 2],
  ['an invalid stored catalog is ignored', { catalogVersion: 3, services: [] }, 2],
])('%s', (_, fields, expectedVersion) => {
  const { services } = createTestStore();
  services.storage.setString('catalog', JSON.stringify({ ...FIXTURE_CATALOG_FILE, ...fields }));
  const bundledCatalog = { ...FIXTURE_CATALOG_FILE, catalogVersion: 2 };

  const { catalog } = createAppStore({ ...services, bundledCatalog }).getState();

  expect(catalog.catalogVersion).toBe(expectedVersion);
});
