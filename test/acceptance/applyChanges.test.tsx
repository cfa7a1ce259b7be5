import { screen } from '@testing-library/react-native';

import { openTab, pressButtons, pressControl } from '../appActions';
import { buildSubscriptionRecord, buildUsageAnswer } from '../builders';
import { buildRecordForPlan } from '../fixtureCatalog';
import { advanceTimers } from '../renderApp';
import { renderReviewTab, toggleSuggestion } from '../reviewActions';

const streamly = buildRecordForPlan('streamly-standard');
const melodia = buildRecordForPlan('melodia-standard');
const gym = buildSubscriptionRecord({ cancelUrl: 'https://gym.example.com/cancel' });

const data = {
  subscriptions: [streamly, melodia, gym],
  usageAnswers: [melodia, gym].map(({ id }) =>
    buildUsageAnswer({ subscriptionId: id, answer: 'none' }),
  ),
};

async function applySuggestions(names) {
  const app = await renderReviewTab({ data });
  for (const name of names) {
    await toggleSuggestion(app, new RegExp(`^${name}`));
  }
  await pressButtons(app, /^Apply/);
  return app;
}

async function openPageAndReturn(app) {
  await pressButtons(app, 'Open cancellation page');
  await app.enterForeground();
}

async function cancelCurrentSubscription(app) {
  await openPageAndReturn(app);
  await pressButtons(app, 'Yes, I cancelled');
}

describe('a plan switch', () => {
  test('updates the record and keeps the next charge date', async () => {
    const app = await applySuggestions(['Streamly']);

    expect(app.readStoredData().subscriptions[0]).toMatchObject({
      planId: 'streamly-yearly',
      priceYen: 12000,
      billingAnchorDate: '2027-01-20',
    });
  });

  test('links to the service, where the switch must also be made', async () => {
    const app = await applySuggestions(['Streamly']);
    expect(screen.getByText(/Make each switch with the service too/)).toBeOnTheScreen();

    await pressControl(app, 'link', 'Streamly, Switch to Standard Yearly');

    expect(app.services.links.getOpenedUrls()).toEqual(['https://streamly.example.com/']);
  });

  test('keeps the tick and shows no result if the write fails', async () => {
    const app = await renderReviewTab({ data });
    await toggleSuggestion(app, /^Streamly/);
    app.services.storage.setFailing(true);

    await pressButtons(app, /^Apply/);
    await pressButtons(app, 'OK');

    expect(screen.getByRole('checkbox', { name: /^Streamly/ })).toBeChecked();
    expect(screen.queryByText(/^You’ll save/)).not.toBeOnTheScreen();
  });
});

describe('the cancellation queue', () => {
  test('a single cancellation opens its page on Apply', async () => {
    const app = await applySuggestions(['Gym']);

    expect(app.services.links.getOpenedUrls()).toEqual([gym.cancelUrl]);
  });

  test('several cancellations are shown one at a time, each page opened by a tap', async () => {
    const app = await applySuggestions(['Melodia', 'Gym']);
    expect(screen.getByText('Cancellation 1 of 2')).toBeOnTheScreen();

    await cancelCurrentSubscription(app);

    expect(screen.getByText('Cancellation 2 of 2')).toBeOnTheScreen();
    expect(app.services.links.getOpenedUrls()).toEqual(['https://melodia.example.com/cancel']);
  });

  test('a double tap on Skip skips one cancellation', async () => {
    const app = await applySuggestions(['Melodia', 'Gym']);

    await app.user.press(screen.getByRole('button', { name: 'Skip this one' }));
    await app.user.press(screen.getByRole('button', { name: 'Skip this one' }));
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'Cancel Gym' })).toBeOnTheScreen();
  });

  test('stopping before any cancellation changes nothing', async () => {
    const app = await applySuggestions(['Melodia', 'Gym']);

    await pressButtons(app, 'Stop here');

    expect(screen.getByText('Nothing was changed')).toBeOnTheScreen();
    expect(app.readStoredData()).toMatchObject({ pendingCancellations: [], reviewEvents: [] });
  });
});

describe('the result', () => {
  test("Home's total equals the projected total once everything is done", async () => {
    const app = await renderReviewTab({ data });
    await toggleSuggestion(app, /^Streamly/);
    await toggleSuggestion(app, /^Melodia/);
    expect(screen.getByLabelText('Projected total, ¥2,000')).toBeOnTheScreen();

    await pressButtons(app, 'Apply 2 changes');
    await cancelCurrentSubscription(app);
    await pressButtons(app, 'Done');
    await openTab(app, 'Home');

    expect(screen.getByLabelText('Monthly total, ¥2,000')).toBeOnTheScreen();
  });

  test('leaves out a skipped cancellation', async () => {
    const app = await applySuggestions(['Streamly', 'Melodia', 'Gym']);

    await pressButtons(app, 'Skip this one');
    await cancelCurrentSubscription(app);

    expect(screen.getByRole('heading', { name: 'You’ll save ¥14,400 a year' })).toBeOnTheScreen();
    expect(screen.getByLabelText('New monthly total, ¥2,080')).toBeOnTheScreen();
  });

  test("replaces the previous review's Undo toast", async () => {
    const app = await applySuggestions(['Streamly']);
    await pressButtons(app, 'Done');
    await toggleSuggestion(app, /^Gym/);

    await pressButtons(app, /^Apply/);

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('can be closed while writes fail', async () => {
    const app = await applySuggestions(['Streamly']);
    app.services.storage.setFailing(true);

    await pressButtons(app, 'Done');
    await pressButtons(app, 'OK');

    expect(screen.queryByText(/^You’ll save/)).not.toBeOnTheScreen();
  });

  test('states the total after a future cancellation date', async () => {
    const app = await applySuggestions(['Gym']);
    await app.enterForeground();

    await pressControl(app, 'radio', /^Day before/);
    await pressButtons(app, 'Yes, I cancelled');

    expect(screen.getByText('Drops to ¥2,280 on Jan 19')).toBeOnTheScreen();
  });

  test.each([
    ['the result', ['Undo']],
    ['the toast that follows the result', ['Done', 'Undo']],
  ])('Undo in %s reverts switches, cancellations and events', async (_, buttonNames) => {
    const app = await applySuggestions(['Streamly', 'Gym']);
    await cancelCurrentSubscription(app);

    await pressButtons(app, ...buttonNames);

    expect(app.readStoredData()).toMatchObject({
      subscriptions: data.subscriptions,
      reviewEvents: [],
    });
  });
});

describe('after a restart on a cancellation page', () => {
  async function finishReviewAfterRestart() {
    const app = await applySuggestions(['Streamly', 'Gym']);
    await pressButtons(app, 'Open cancellation page');
    await app.relaunchApp();
    await pressButtons(app, 'Yes, I cancelled');
    return app;
  }

  test('the result counts every change', async () => {
    await finishReviewAfterRestart();

    expect(screen.getByRole('heading', { name: 'You’ll save ¥14,400 a year' })).toBeOnTheScreen();
  });

  test('the result lists the plan switch that is still to be made', async () => {
    await finishReviewAfterRestart();

    expect(screen.getByRole('link', { name: /^Streamly, Switch to/ })).toBeOnTheScreen();
  });

  test('closing the result offers no Undo of the review', async () => {
    const app = await finishReviewAfterRestart();

    await pressButtons(app, 'Done');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('a closed result is not shown at the next launch', async () => {
    const app = await finishReviewAfterRestart();
    await pressButtons(app, 'Done');

    await app.relaunchApp();

    expect(screen.queryByText(/^You’ll save/)).not.toBeOnTheScreen();
  });
});
