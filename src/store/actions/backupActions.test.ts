import fc from 'fast-check';

import { PROPERTY_OPTIONS, recordArbitrary } from '../../../test/arbitraries';
import {
  buildReviewEvent,
  buildStoredData,
  buildSubscriptionRecord,
  buildUsageAnswer,
} from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { parseBackup, serializeBackup } from '../../domain/backup/backupFile';
import { userDataSchema } from '../../domain/data/dataSchema';
import { nameSchema } from '../../domain/input/fieldSchemas';
import { createAppStore } from '../createAppStore';

const CREATED_AT = '2027-01-03T01:30:00.000Z';
const currentRecord = buildSubscriptionRecord({ customName: 'Current' });

function buildBackup(data = {}) {
  return parseBackup(serializeBackup(buildStoredData(data), CREATED_AT)).data;
}

/** Makes writes to the `data` key fail while other keys can still be written. */
function failDataWrites(storage) {
  const { setString } = storage;
  jest.spyOn(storage, 'setString').mockImplementation((key, value) => {
    if (key === 'data') {
      throw new Error('No space left on device');
    }
    setString(key, value);
  });
}

describe('properties', () => {
  const textArbitrary = fc.string({ unit: 'binary', maxLength: 40 });
  const nameArbitrary = textArbitrary
    .map((text) => text.trim())
    .filter((name) => nameSchema.safeParse(name).success);
  const rowArbitrary = fc.record({
    record: recordArbitrary,
    savedName: nameArbitrary,
    note: textArbitrary,
    answer: fc.constantFrom('weekly', 'few', 'none'),
  });
  const backupTextArbitrary = fc.array(rowArbitrary, { maxLength: 5 }).map((rows) => {
    const data = buildStoredData({
      subscriptions: rows.map(({ record, savedName, note }) => ({ ...record, savedName, note })),
      usageAnswers: rows.map(({ record, answer }) =>
        buildUsageAnswer({ subscriptionId: record.id, answer }),
      ),
      reviewEvents: rows.map(({ savedName }) => buildReviewEvent({ savedName })),
      monthlySnapshots: rows.map(({ record }, index) => ({
        month: `2026-0${index + 1}`,
        totalYen: record.priceYen,
      })),
    });
    return { data, text: serializeBackup(data, CREATED_AT) };
  });

  test('valid data survives a backup, a restore and a relaunch', () => {
    fc.assert(
      fc.property(backupTextArbitrary, ({ data, text }) => {
        const { services, actions } = createTestStore({ subscriptions: [currentRecord] });

        actions.restoreBackup(parseBackup(text).data);

        expect(createAppStore(services).getState().data).toMatchObject(userDataSchema.parse(data));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a truncated backup is refused', () => {
    fc.assert(
      fc.property(backupTextArbitrary, fc.nat(), ({ text }, offset) => {
        expect(parseBackup(text.slice(0, offset % text.trimEnd().length)).isValid).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a mutated backup is refused or restores as readable data', () => {
    const replacementArbitrary = fc.oneof(fc.string({ maxLength: 2 }), fc.json({ maxDepth: 1 }));
    fc.assert(
      fc.property(backupTextArbitrary, fc.nat(), replacementArbitrary, ({ text }, seed, value) => {
        const { services, actions } = createTestStore();
        const index = seed % text.length;

        const result = parseBackup(text.slice(0, index) + value + text.slice(index + 1));

        expect(!result.isValid || actions.restoreBackup(result.data)).toBe(true);
        expect(createAppStore(services).getState().storageStatus).toBe('ok');
      }),
      { ...PROPERTY_OPTIONS, numRuns: 500 },
    );
  });
});

describe('restoreBackup', () => {
  const DEFAULT_FIELDS = { plus: false, lockEnabled: false, iconName: 'violet' };
  const CHANGED_FIELDS = { plus: true, lockEnabled: true, iconName: 'ocean' };

  test.each([
    [DEFAULT_FIELDS, CHANGED_FIELDS],
    [CHANGED_FIELDS, DEFAULT_FIELDS],
  ])('keeps the device settings %j', (deviceSettings, fileSettings) => {
    const { actions, getData } = createTestStore({ settings: deviceSettings });

    actions.restoreBackup(buildBackup({ settings: fileSettings }));

    expect(getData().settings).toMatchObject(deviceSettings);
  });

  test('takes catalogVersion from the file', () => {
    const { actions, getData } = createTestStore({ settings: { catalogVersion: 2 } });

    actions.restoreBackup(buildBackup({ settings: { catalogVersion: 5 } }));

    expect(getData().settings.catalogVersion).toBe(5);
  });

  test('completes the snapshots of the months since the backup', () => {
    const { actions, getData } = createTestStore({}, '2027-03-10T10:00');

    actions.restoreBackup(
      buildBackup({ subscriptions: [currentRecord], lastChangeMonth: '2027-01' }),
    );

    const months = getData().monthlySnapshots.map(({ month }) => month);
    expect(months).toEqual(['2027-01', '2027-02', '2027-03']);
  });

  test('changes nothing if the undo copy cannot be written', () => {
    const { services, store, actions } = createTestStore({ subscriptions: [currentRecord] });
    const stateBefore = store.getState();
    services.storage.setFailing(true);

    expect(actions.restoreBackup(buildBackup())).toBe(false);
    expect(store.getState()).toEqual({ ...stateBefore, hasWriteFailed: true });
  });

  test('keeps the earlier undo copy if the data cannot be written', () => {
    const { services, actions } = createTestStore({ subscriptions: [currentRecord] });
    actions.restoreBackup(buildBackup());
    const expectedText = services.storage.getString('restoreUndoData');
    failDataWrites(services.storage);

    expect(actions.restoreBackup(buildBackup())).toBe(false);
    expect(services.storage.getString('restoreUndoData')).toBe(expectedText);
  });
});

describe('undoRestore', () => {
  test('keeps Plus that was bought after the restore', () => {
    const { actions, getData } = createTestStore({ subscriptions: [currentRecord] });
    actions.restoreBackup(buildBackup());
    actions.updateSettings({ plus: true });

    actions.undoRestore();

    expect(getData()).toMatchObject({ subscriptions: [currentRecord], settings: { plus: true } });
  });

  test('changes nothing if the undo copy is corrupt', () => {
    const { services, actions, getData } = createTestStore();
    actions.restoreBackup(buildBackup({ subscriptions: [currentRecord] }));
    services.storage.corrupt('restoreUndoData');

    expect(actions.undoRestore()).toBe('copyUnreadable');
    expect(getData().subscriptions).toEqual([currentRecord]);
  });

  test('can be retried after a failed write', () => {
    const { services, actions } = createTestStore();
    actions.restoreBackup(buildBackup());
    services.storage.setFailing(true);
    expect(actions.undoRestore()).toBe('writeFailed');

    services.storage.setFailing(false);

    expect(actions.undoRestore()).toBe('undone');
  });
});

test.each([
  ['2027-01-18T23:00', true],
  ['2027-01-19T00:00', false],
])('at %s, the undo copy of a restore on 11 January is kept: %s', (now, isKept) => {
  const { services, actions, setNow } = createTestStore();
  actions.restoreBackup(buildBackup());
  setNow(now);

  actions.removeExpiredUndoCopy();

  expect(services.storage.getString('restoreUndoData') !== null).toBe(isKept);
});

describe('deleteAllData', () => {
  test('leaves no copy of a subscription in storage', () => {
    const { services, actions } = createTestStore({ subscriptions: [currentRecord] });
    actions.restoreBackup(buildBackup({ subscriptions: [currentRecord] }));
    actions.saveLastGoodCopy();
    services.storage.setString('unreadableData', '{"savedName":"Current');

    actions.deleteAllData();

    const keys = ['data', 'lastGoodData', 'restoreUndoData', 'unreadableData'];
    expect(keys.map(services.storage.getString).join()).not.toContain('Current');
  });

  test('keeps Plus and the lock', () => {
    const settings = { plus: true, lockEnabled: true };
    const { actions, getData } = createTestStore({ settings });

    actions.deleteAllData();

    expect(getData().settings).toMatchObject(settings);
  });

  test('keeps the last good copy if the write fails', () => {
    const { services, actions } = createTestStore({ subscriptions: [currentRecord] });
    actions.saveLastGoodCopy();
    services.storage.setFailing(true);

    expect(actions.deleteAllData()).toBe(false);
    expect(services.storage.getString('lastGoodData')).toContain('Current');
  });
});
