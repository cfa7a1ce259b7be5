import { createStore } from 'zustand';

import type { AppServices } from '../../services/AppServices';
import { startActiveTimeout } from './startActiveTimeout';

const STORE_TIMEOUT_MS = 15_000;

type StoreRequest = 'loadProduct' | 'buy' | 'restore';

/** A result of a request that the paywall explains. */
export type PurchaseNotice =
  'timedOut' | 'unreachable' | 'purchaseFailed' | 'pending' | 'nothingToRestore' | 'restoreFailed';

type RequestStatus = 'waiting' | 'idle' | PurchaseNotice;

interface PurchaseState {
  displayPrice: string | null;
  /** The latest request. `status` describes it. */
  request: StoreRequest;
  status: RequestStatus;
}

interface PurchaseControllerOptions {
  services: Pick<AppServices, 'appState' | 'purchases'>;
  runWithoutLocking: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Called for every success, also after a timeout and after the paywall has closed. */
  grantPlus: () => void;
}

export type PurchaseController = ReturnType<typeof createPurchaseController>;

/** Runs the paywall's requests to the store, one at a time and each with a timeout. */
export function createPurchaseController(options: PurchaseControllerOptions) {
  const { services, runWithoutLocking, grantPlus } = options;
  const { appState, purchases } = services;
  const store = createStore<PurchaseState>(() => ({
    displayPrice: null,
    request: 'loadProduct',
    status: 'waiting',
  }));
  let requestCount = 0;

  async function loadProduct(): Promise<RequestStatus> {
    try {
      const { displayPrice } = await purchases.getProduct();
      store.setState({ displayPrice });
      return 'idle';
    } catch {
      return 'unreachable';
    }
  }

  async function buyPlus(): Promise<RequestStatus> {
    switch (await runWithoutLocking(purchases.buy)) {
      case 'purchased':
        grantPlus();
        return 'idle';
      case 'cancelled':
        return 'idle';
      case 'pending':
        return 'pending';
      case 'failed':
        return 'purchaseFailed';
    }
  }

  async function restorePlus(): Promise<RequestStatus> {
    switch (await runWithoutLocking(purchases.restore)) {
      case 'restored':
        grantPlus();
        return 'idle';
      case 'nothing':
        return 'nothingToRestore';
      case 'failed':
        return 'restoreFailed';
    }
  }

  const requestHandlers = { loadProduct, buy: buyPlus, restore: restorePlus };

  /** Does nothing while an earlier request is within its timeout. */
  async function sendRequest(request: StoreRequest): Promise<void> {
    // The initial status is already `waiting`, so that the first frame shows the price loading.
    if (requestCount > 0 && store.getState().status === 'waiting') {
      return;
    }
    requestCount += 1;
    const requestNumber = requestCount;
    store.setState({ request, status: 'waiting' });
    const cancelTimeout = startActiveTimeout(appState, STORE_TIMEOUT_MS, () =>
      store.setState({ status: 'timedOut' }),
    );

    const status = await requestHandlers[request]();
    cancelTimeout();
    if (requestNumber === requestCount) {
      store.setState({ status });
    }
  }

  return { store, sendRequest };
}
