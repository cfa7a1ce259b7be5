import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl, pressSetting } from '../appActions';
import { pressAdBanner, pressBuy, queryAdBanner } from '../plusActions';
import { actOnDevice, advanceTimers, renderApp } from '../renderApp';

const TIMEOUT_MS = 15_000;
const TIMEOUT_TITLE = 'The store is taking too long';

async function renderPaywall(deviceState = {}) {
  const app = await renderApp({ deviceState });
  await pressAdBanner(app);
  return app;
}

describe('loading the price', () => {
  test('a hanging store shows a busy button', async () => {
    await renderPaywall({ storeConnection: 'hanging' });

    expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy();
  });

  test('the timeout is reported after 15 seconds', async () => {
    await renderPaywall({ storeConnection: 'hanging' });

    await advanceTimers(TIMEOUT_MS - 2000);
    expect(screen.queryByText(TIMEOUT_TITLE)).not.toBeOnTheScreen();
    await advanceTimers(2000);

    expect(screen.getByText(TIMEOUT_TITLE)).toBeVisible();
  });

  test('an unreachable store can be retried', async () => {
    const app = await renderPaywall({ storeConnection: 'unreachable' });
    expect(screen.getByText('Can’t reach the store')).toBeVisible();

    app.services.purchases.setConnection('online');
    await pressControl(app, 'button', 'Try again');

    expect(screen.getByRole('button', { name: 'Buy for ¥480' })).toBeEnabled();
  });
});

describe('buying', () => {
  test('a purchase is confirmed on the previous screen', async () => {
    const app = await renderPaywall();

    await pressBuy(app);

    expect(screen.getByText('Plus is unlocked. Thank you!')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('a failed purchase is explained and grants nothing', async () => {
    const app = await renderPaywall({ purchaseOutcome: 'failed' });

    await pressBuy(app);

    expect(screen.getByText('The purchase didn’t go through')).toBeVisible();
    expect(app.readStoredData().settings.plus).toBe(false);
  });

  test('a cancelled purchase shows no message', async () => {
    const app = await renderPaywall({ purchaseOutcome: 'cancelled' });

    await pressBuy(app);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy for ¥480' })).toBeEnabled();
  });

  test('a pending purchase is explained and grants nothing', async () => {
    const app = await renderPaywall({ purchaseOutcome: 'pending' });

    await pressBuy(app);

    expect(screen.getByText('Your purchase is pending')).toBeVisible();
    expect(app.readStoredData().settings.plus).toBe(false);
  });

  test('a pending purchase that completes closes the paywall', async () => {
    const app = await renderPaywall({ purchaseOutcome: 'pending' });
    await pressBuy(app);

    await actOnDevice(app.services.purchases.completePurchase);

    expect(screen.getByText('Plus is unlocked. Thank you!')).toBeOnTheScreen();
  });

  test('a double tap sends one request', async () => {
    const app = await renderPaywall();
    const buySpy = jest.spyOn(app.services.purchases, 'buy');
    const button = screen.getByRole('button', { name: 'Buy for ¥480' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTimers();

    expect(buySpy).toHaveBeenCalledTimes(1);
  });

  test('a purchase that timed out can be retried', async () => {
    const app = await renderPaywall();
    jest.spyOn(app.services.purchases, 'buy').mockReturnValueOnce(new Promise(() => {}));
    await pressBuy(app);
    await advanceTimers(TIMEOUT_MS);

    await pressControl(app, 'button', 'Try again');

    expect(app.readStoredData().settings.plus).toBe(true);
  });

  test.each(['inactive', 'background'])(
    'time in a payment sheet that makes the app %s does not count towards the timeout',
    async (systemUiAppState) => {
      const app = await renderPaywall({ systemUiAppState });
      app.services.systemUi.hold();
      await pressBuy(app);

      await advanceTimers(TIMEOUT_MS);

      expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
    },
  );

  test('a result counts after the timeout and after the paywall has closed', async () => {
    const app = await renderPaywall();
    const { purchases } = app.services;
    // Leaves the result of `buy` as the only source of the entitlement.
    jest.spyOn(purchases, 'isPlus').mockRejectedValue(new Error('No definite answer'));
    purchases.setConnection('hanging');
    await pressBuy(app);
    await advanceTimers(TIMEOUT_MS);
    await pressControl(app, 'button', 'Close');

    await actOnDevice(() => purchases.setConnection('online'));

    expect(queryAdBanner()).not.toBeOnTheScreen();
  });

  test('the payment sheet does not lock the app', async () => {
    const app = await renderApp({
      data: { settings: { lockEnabled: true } },
      deviceState: { systemUiAppState: 'background' },
    });
    await pressAdBanner(app);
    app.services.authentication.setOutcome('failed');

    await pressBuy(app);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('a purchase that could not be saved is not confirmed', async () => {
    const app = await renderPaywall();
    app.services.storage.setFailing(true);

    await pressBuy(app);

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.queryByText('Plus is unlocked. Thank you!')).not.toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('a restored purchase is confirmed', async () => {
    const app = await renderPaywall();
    app.services.purchases.setOwned(true);

    await pressControl(app, 'button', 'Restore purchase');

    expect(screen.getByText('Plus is restored. Welcome back!')).toBeOnTheScreen();
  });

  test('an account without a purchase has nothing to restore', async () => {
    const app = await renderPaywall();

    await pressControl(app, 'button', 'Restore purchase');

    expect(screen.getByText('No purchase to restore')).toBeVisible();
  });

  test('an offline restore is reported as a failure', async () => {
    const app = await renderPaywall({ storeConnection: 'unreachable' });

    await pressControl(app, 'button', 'Restore purchase');

    expect(screen.getByText('Couldn’t check your purchases')).toBeVisible();
  });
});

test('an owner is not offered the purchase', async () => {
  const app = await renderApp({ data: { settings: { plus: true } } });

  await pressSetting(app, 'button', /^Sentei Plus/);

  expect(screen.getByText('Plus is yours for good. Thank you!')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();
});

test('the advertised feature is described in full', async () => {
  await renderPaywall();

  expect(screen.getByText(/^Name a monthly budget/)).toBeVisible();
});
