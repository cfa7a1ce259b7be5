import { installMmkvMock } from '../../../test/mocks/installMmkvMock';

let mmkv;
let createStorageService;

beforeEach(() => {
  jest.resetModules();
  mmkv = installMmkvMock();
  ({ createStorageService } = jest.requireActual('./createStorageService'));
});

test('returns null for a key that was never written', () => {
  expect(createStorageService().getString('data')).toBeNull();
});

test('returns a written value after a restart', () => {
  createStorageService().setString('data', 'value');

  expect(createStorageService().getString('data')).toBe('value');
});

test('returns null for a removed key', () => {
  const storage = createStorageService();
  storage.setString('data', 'value');

  storage.remove('data');

  expect(storage.getString('data')).toBeNull();
});

test('keeps the previous value when a write fails', () => {
  const storage = createStorageService();
  storage.setString('data', 'previous');
  mmkv.failsWrites = true;

  expect(() => storage.setString('data', 'next')).toThrow('Failed to set value');
  expect(storage.getString('data')).toBe('previous');
});

test('keeps the previous value when a write fails after an earlier removal', () => {
  const storage = createStorageService();
  storage.setString('data', 'removed');
  storage.remove('data');
  storage.setString('data', 'previous');
  mmkv.failsWrites = true;

  expect(() => storage.setString('data', 'next')).toThrow('Failed to set value');
  expect(storage.getString('data')).toBe('previous');
});

test('recovers a corrupt instance instead of discarding it', () => {
  createStorageService().setString('data', 'value');
  mmkv.corruptIds.add('data');

  expect(createStorageService().getString('data')).toBe('value');
});

test('keeps the last good copy when the data file is lost', () => {
  const storage = createStorageService();
  storage.setString('data', 'current');
  storage.setString('lastGoodData', 'last good');

  mmkv.files.get('data').clear();

  expect(createStorageService().getString('lastGoodData')).toBe('last good');
});
