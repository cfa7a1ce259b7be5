import {
  registerNativeModule,
  rejectWithCode,
  resetNativeRuntime,
} from '../../../test/mocks/nativeRuntime';

const rejectWithStoreError = () => rejectWithCode('E_STORE');

function createAdapter(overrides = {}) {
  resetNativeRuntime('ios');
  const listeners = new Set();
  const nativeModule = {
    startObserving: jest.fn(),
    getDisplayPrice: async () => '¥980',
    checkEntitlement: async () => false,
    onEntitlementChange: (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    ...overrides,
  };
  registerNativeModule('SenteiPurchase', nativeModule);
  return {
    nativeModule,
    service: jest.requireActual('./createPurchaseService').createPurchaseService(),
    emitEntitlement: (isPlus) => listeners.forEach((listener) => listener(isPlus)),
  };
}

test('observes store transactions from its creation', () => {
  expect(createAdapter().nativeModule.startObserving).toHaveBeenCalledTimes(1);
});

describe('getProduct', () => {
  test('resolves the price as the store formats it', async () => {
    expect(await createAdapter().service.getProduct()).toEqual({ displayPrice: '¥980' });
  });

  test('rejects on a store error', async () => {
    const { service } = createAdapter({ getDisplayPrice: rejectWithStoreError });

    await expect(service.getProduct()).rejects.toThrow('E_STORE');
  });
});

describe('buy', () => {
  test.each([
    ['purchased', 'purchased'],
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unknown', 'failed'],
  ])('maps the outcome %s to %s', async (outcome, expectedResult) => {
    const { service } = createAdapter({ purchase: async () => outcome });

    expect(await service.buy()).toBe(expectedResult);
  });

  test('resolves failed on a store error', async () => {
    const { service } = createAdapter({ purchase: rejectWithStoreError });

    expect(await service.buy()).toBe('failed');
  });
});

describe('restore', () => {
  test.each([
    [true, 'restored'],
    [false, 'nothing'],
  ])('maps the entitlement %s to %s', async (isEntitled, expectedResult) => {
    const { service } = createAdapter({ restoreEntitlement: async () => isEntitled });

    expect(await service.restore()).toBe(expectedResult);
  });

  test('resolves failed on a store error', async () => {
    const { service } = createAdapter({ restoreEntitlement: rejectWithStoreError });

    expect(await service.restore()).toBe('failed');
  });
});

describe('isPlus', () => {
  test('resolves true from the on-device record while the store is unreachable', async () => {
    const { service } = createAdapter({
      checkEntitlement: async () => true,
      getDisplayPrice: rejectWithStoreError,
    });

    expect(await service.isPlus()).toBe(true);
  });

  test('resolves false for an empty record while the store is reachable', async () => {
    expect(await createAdapter().service.isPlus()).toBe(false);
  });

  test('rejects for an empty record while the store is unreachable', async () => {
    const { service } = createAdapter({ getDisplayPrice: rejectWithStoreError });

    await expect(service.isPlus()).rejects.toThrow('E_STORE');
  });

  test('includes a purchase that completes during the request', async () => {
    const checkEntitlement = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);

    expect(await createAdapter({ checkEntitlement }).service.isPlus()).toBe(true);
  });
});

test('onEntitlementChange forwards events until it is unsubscribed', () => {
  const { service, emitEntitlement } = createAdapter();
  const handler = jest.fn();

  const unsubscribe = service.onEntitlementChange(handler);
  emitEntitlement(true);
  unsubscribe();
  emitEntitlement(false);

  expect(handler.mock.calls).toEqual([[true]]);
});
