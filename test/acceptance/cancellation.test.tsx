import { screen } from '@testing-library/react-native';

import { pressButtons, pressControl } from '../appActions';
import { buildSubscriptionRecord } from '../builders';
import { buildRecordForPlan } from '../fixtureCatalog';
import { unlockApp } from '../lockActions';
import { advanceTimers, renderApp } from '../renderApp';

const MELODIA_CANCEL_URL = 'https://melodia.example.com/cancel';
const QUESTION = 'Did you cancel Melodia?';

const melodia = buildRecordForPlan('melodia-standard');
const newsly = buildRecordForPlan('newsly-standard');

async function openDetail(subscription, { settings, ...options } = {}) {
  const data = { subscriptions: [subscription], settings };
  const app = await renderApp({ data, ...options });
  await pressButtons(app, new RegExp(`^${subscription.savedName}`));
  return app;
}

async function startCancellation(subscription, options) {
  const app = await openDetail(subscription, options);
  await pressButtons(app, 'Open cancellation page');
  await app.enterForeground();
  return app;
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

describe('the cancellation page', () => {
  test.each([
    ["the catalog's page", {}, MELODIA_CANCEL_URL],
    ["the subscription's own URL", { cancelUrl: 'https://example.com/a' }, 'https://example.com/a'],
    [
      "the store's subscription page",
      { route: 'appstore', billingProvider: 'apple' },
      'https://apps.apple.com/account/subscriptions',
    ],
    [
      "the carrier's account page",
      { route: 'carrier', billingProvider: 'au' },
      'https://www.au.com/my-au/',
    ],
  ])('one tap opens %s', async (_, overrides, expectedUrl) => {
    const app = await startCancellation({ ...melodia, ...overrides });

    expect(app.services.links.getOpenedUrls()).toEqual([expectedUrl]);
  });

  test('a double tap opens it once', async () => {
    const app = await openDetail(melodia);
    const button = screen.getByRole('button', { name: 'Open cancellation page' });

    await app.user.press(button);
    await app.user.press(button);
    await advanceTimers();

    expect(app.services.links.getOpenedUrls()).toHaveLength(1);
  });

  test('a failure to open it is reported instead of the question', async () => {
    await startCancellation(melodia, { deviceState: { isLinkFailing: true } });

    expect(queryHeading('The page didn’t open')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit the link' })).toBeOnTheScreen();
  });

  test('without one, the official site opens and leads to the question', async () => {
    const app = await startCancellation(newsly);
    expect(queryHeading('No cancellation page for Newsly')).toBeOnTheScreen();

    await pressButtons(app, 'Open the official site');
    await app.enterForeground();

    expect(app.services.links.getOpenedUrls()).toEqual(['https://newsly.example.com/']);
    expect(queryHeading('Did you cancel Newsly?')).toBeOnTheScreen();
  });

  test('without one, the URL is edited on an uncovered form and then opens', async () => {
    const app = await startCancellation(buildSubscriptionRecord());

    await pressButtons(app, 'Add a link');
    await app.user.type(screen.getByLabelText(/^Cancellation page/), 'https://gym.example.com/');
    await pressButtons(app, 'Save');
    await pressButtons(app, 'Open cancellation page');

    expect(app.services.links.getOpenedUrls()).toEqual(['https://gym.example.com/']);
  });

  test('without one, the subscription can be marked cancelled', async () => {
    const app = await startCancellation(newsly);

    await pressButtons(app, 'Mark as cancelled');
    await pressButtons(app, 'Mark as cancelled');

    expect(app.readStoredData().subscriptions[0].cancelDate).toBe('2027-01-11');
  });
});

describe('the question on return', () => {
  test('a yes marks the subscription cancelled today and writes the event', async () => {
    const app = await startCancellation(melodia);

    await pressButtons(app, 'Yes, I cancelled');

    expect(app.readStoredData()).toMatchObject({
      subscriptions: [{ cancelDate: '2027-01-11' }],
      reviewEvents: [{ type: 'cancel', beforeYen: 1080, afterYen: 0 }],
    });
  });

  test.each([
    ['a no', (app) => pressButtons(app, 'No, not yet')],
    ['Android Back', (app) => app.pressBack()],
  ])('%s closes it and changes nothing', async (_, closeQuestion) => {
    const app = await startCancellation(melodia);

    await closeQuestion(app);

    expect(queryHeading(QUESTION)).not.toBeOnTheScreen();
    expect(app.readStoredData()).toMatchObject({ subscriptions: [melodia], reviewEvents: [] });
  });

  test('the page can be opened again', async () => {
    const app = await startCancellation(melodia);

    await pressButtons(app, 'Open the page again');

    expect(app.services.links.getOpenedUrls()).toEqual([MELODIA_CANCEL_URL, MELODIA_CANCEL_URL]);
  });

  test('it survives a restart', async () => {
    const app = await startCancellation(melodia);

    await app.relaunchApp();

    expect(queryHeading(QUESTION)).toBeOnTheScreen();
  });

  test('it is hidden by the lock and returns after the unlock', async () => {
    const app = await openDetail(melodia, { settings: { lockEnabled: true } });
    app.services.authentication.setOutcome('failed');
    await pressButtons(app, 'Open cancellation page');
    await app.enterForeground();
    expect(queryHeading(QUESTION)).not.toBeOnTheScreen();

    await unlockApp(app);

    expect(queryHeading(QUESTION)).toBeOnTheScreen();
  });

  test('it stays open if the yes cannot be saved', async () => {
    const app = await startCancellation(melodia);
    app.services.storage.setFailing(true);

    await pressButtons(app, 'Yes, I cancelled');

    expect(screen.getByText(QUESTION, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('it can be closed while writes fail', async () => {
    const app = await startCancellation(melodia);
    app.services.storage.setFailing(true);

    await app.pressBack();

    expect(screen.queryByText(QUESTION, { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('Mark cancelled', () => {
  async function openMarkSheet(options) {
    const app = await openDetail(melodia, options);
    await pressButtons(app, 'Mark cancelled');
    return app;
  }

  test('states that the app cannot cancel for the user', async () => {
    await openMarkSheet();

    expect(screen.getByText(/^Sentei can’t cancel for you/)).toBeOnTheScreen();
  });

  test('saves the day before the next charge, unconfirmed, with a cancel event', async () => {
    const app = await openMarkSheet();

    await pressControl(app, 'radio', 'Day before the next charge (Jan 19)');
    await pressButtons(app, 'Mark as cancelled');

    expect(app.readStoredData()).toMatchObject({
      subscriptions: [{ cancelDate: '2027-01-19', isCancellationConfirmed: false }],
      reviewEvents: [{ type: 'cancel' }],
    });
  });

  test('omits the day before the next charge once that day has come', async () => {
    await openMarkSheet({ now: '2027-01-19T10:00' });

    expect(screen.getByRole('radio', { name: 'Today (Jan 19)' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: /^Day before/ })).not.toBeOnTheScreen();
  });

  test('saves a picked date', async () => {
    const app = await openMarkSheet();
    await pressControl(app, 'radio', 'Another date');
    await pressButtons(app, /^Cancellation date/);

    await pressButtons(app, '2027-01-14');
    await pressButtons(app, 'Mark as cancelled');

    expect(screen.getByText('Melodia ends on Jan 14')).toBeOnTheScreen();
    expect(app.readStoredData().subscriptions[0].cancelDate).toBe('2027-01-14');
  });

  test('Undo restores the subscription and removes the event', async () => {
    const app = await openMarkSheet();
    await pressButtons(app, 'Mark as cancelled');

    await pressButtons(app, 'Undo');

    expect(app.readStoredData()).toMatchObject({ subscriptions: [melodia], reviewEvents: [] });
  });

  test('opening the page from it replaces it with the question', async () => {
    const app = await openMarkSheet();

    await pressButtons(app, 'Open cancellation page');
    await app.enterForeground();

    expect(queryHeading(QUESTION)).toBeOnTheScreen();
    expect(queryHeading('Mark Melodia as cancelled')).not.toBeOnTheScreen();
  });
});
