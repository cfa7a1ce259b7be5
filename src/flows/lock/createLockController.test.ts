import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { FIXTURE_CATALOG_FILE } from '../../../test/fixtureCatalog';
import { createLockController } from './createLockController';

jest.useFakeTimers();

const UNLOCK_OPTIONS = { promptTitle: 'Unlock', onPasscodeRemoved: jest.fn() };

function createLockedController() {
  const services = createFakeServices({ bundledCatalog: FIXTURE_CATALOG_FILE });
  const controller = createLockController({ services, getIsLockEnabled: () => true });
  return { services, controller };
}

test('concurrent unlock requests open one prompt', async () => {
  const { services, controller } = createLockedController();
  const authenticate = jest.spyOn(services.authentication, 'authenticate');
  authenticate.mockResolvedValue('failed');

  await Promise.all([
    controller.handleAppState('active', UNLOCK_OPTIONS),
    controller.retryUnlock(UNLOCK_OPTIONS),
  ]);

  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('no prompt opens if the app leaves active while the method is queried', async () => {
  const { services, controller } = createLockedController();

  const unlockAttempt = controller.handleAppState('active', UNLOCK_OPTIONS);
  services.appState.setState('inactive');
  await unlockAttempt;

  expect(services.authentication.getPromptCount()).toBe(0);
});

test('runWithoutLocking resolves with the result of the task', async () => {
  const { controller } = createLockedController();

  await expect(controller.runWithoutLocking(async () => 'shared')).resolves.toBe('shared');
});

test('runWithoutLocking ends the exemption of a task that rejects', async () => {
  const { controller } = createLockedController();

  const result = controller.runWithoutLocking(() => Promise.reject(new Error('Picker failed')));

  await expect(result).rejects.toThrow('Picker failed');
  expect(controller.store.getState().exemptTaskIds).toEqual([]);
});
