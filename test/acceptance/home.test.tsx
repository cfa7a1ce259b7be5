import { fireEvent, screen } from '@testing-library/react-native';

import { buildSubscriptionRecord, buildUsageAnswer } from '../builders';
import { buildRecordForPlan } from '../fixtureCatalog';
import { pressButton, selectOption } from '../formActions';
import { advanceTimers, renderApp } from '../renderApp';

const gym = buildSubscriptionRecord({ customName: 'Gym', priceYen: 3000 });
const streamly = buildRecordForPlan('streamly-yearly', { billingAnchorDate: '2026-03-02' });
const club = buildSubscriptionRecord({
  customName: 'Club',
  priceYen: 500,
  billingAnchorDate: '2026-12-25',
});

function getRow(name) {
  return screen.getByRole('button', { name: new RegExp(`^${name}, `) });
}

function listRowNames() {
  return screen
    .getAllByRole('button', { name: /, next charge / })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function runRowAction(name, actionName) {
  fireEvent(getRow(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function selectSortOrder(user, name) {
  await pressButton(user, /^Sort by/);
  await selectOption(user, name);
  await advanceTimers();
}

describe('the total card', () => {
  test('counts a yearly plan at a twelfth of its price', async () => {
    await renderApp({ data: { subscriptions: [gym, streamly] } });

    expect(screen.getByLabelText('Monthly total, ¥4,000')).toBeOnTheScreen();
  });

  test('shows the yearly total', async () => {
    await renderApp({ data: { subscriptions: [gym, streamly] } });

    expect(screen.getByText('¥48,000')).toBeOnTheScreen();
  });

  test('shows a dash without a previous month', async () => {
    await renderApp({ data: { subscriptions: [gym] } });

    expect(screen.getByText('— from last month')).toBeOnTheScreen();
  });

  test.each([
    [2500, 'Up ¥500 from December'],
    [4026, 'Down ¥1,026 from December'],
  ])('compares with a previous total of %d', async (totalYen, expected) => {
    const monthlySnapshots = [{ month: '2026-12', totalYen }];
    await renderApp({
      data: { subscriptions: [gym], monthlySnapshots, lastChangeMonth: '2027-01' },
    });

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  test('offers the saving that the suggestions add up to', async () => {
    const usageAnswers = [buildUsageAnswer({ subscriptionId: gym.id, answer: 'none' })];
    await renderApp({ data: { subscriptions: [gym], usageAnswers } });

    expect(
      screen.getByRole('button', { name: '1 suggestion, Save up to ¥3,000' }),
    ).toBeOnTheScreen();
  });
});

test("the Review tab's badge counts the suggestions", async () => {
  const usageAnswers = [buildUsageAnswer({ subscriptionId: gym.id, answer: 'none' })];
  await renderApp({ data: { subscriptions: [gym], usageAnswers } });

  expect(screen.getByRole('tab', { name: 'Review, 1 suggestion' })).toBeOnTheScreen();
});

describe('the list', () => {
  test("shows a yearly plan's price beside its monthly equivalent", async () => {
    await renderApp({ data: { subscriptions: [streamly] } });

    expect(getRow('Streamly')).toHaveAccessibleName(
      'Streamly, ¥1,000 / month, Standard Yearly · ¥12,000 a year, next charge Mar 2',
    );
  });

  test('is sorted by next charge at first', async () => {
    await renderApp({ data: { subscriptions: [streamly, club, gym] } });

    expect(listRowNames()).toEqual(['Gym', 'Club', 'Streamly']);
  });

  test.each([
    ['Price', ['Gym', 'Streamly', 'Club']],
    ['Name', ['Club', 'Gym', 'Streamly']],
  ])('keeps the sort order %s after a relaunch', async (sortOrder, expected) => {
    const { user, relaunchApp } = await renderApp({
      data: { subscriptions: [streamly, club, gym] },
    });
    await selectSortOrder(user, sortOrder);

    await relaunchApp();

    expect(listRowNames()).toEqual(expected);
  });

  test('rolls a charge date forward at midnight', async () => {
    const { advanceDays } = await renderApp({
      data: { subscriptions: [gym] },
      now: '2027-01-20T23:00',
    });

    await advanceDays(1);

    expect(getRow('Gym')).toHaveAccessibleName(/next charge Feb 20$/);
  });
});

describe('deleting from a row', () => {
  async function deleteGym() {
    const app = await renderApp({ data: { subscriptions: [gym, club] } });
    runRowAction('Gym', 'delete');
    await pressButton(app.user, 'Delete');
    return app;
  }

  test('removes the subscription after a confirmation', async () => {
    await deleteGym();

    expect(listRowNames()).toEqual(['Club']);
  });

  test('can be undone', async () => {
    const { user } = await deleteGym();

    await pressButton(user, 'Undo');

    expect(listRowNames()).toEqual(['Gym', 'Club']);
  });

  test('is abandoned by Android Back', async () => {
    const { pressBack } = await renderApp({ data: { subscriptions: [gym] } });
    runRowAction('Gym', 'delete');

    await pressBack();

    expect(listRowNames()).toEqual(['Gym']);
  });
});

describe('the cancelled section', () => {
  const cancelledClub = { ...club, cancelDate: '2027-01-04', isCancellationConfirmed: true };

  test('is collapsed at first', async () => {
    await renderApp({ data: { subscriptions: [gym, cancelledClub] } });

    expect(screen.getByRole('button', { name: 'Cancelled 1' })).toBeCollapsed();
    expect(screen.queryByText('Club')).not.toBeOnTheScreen();
  });

  test('resumes a subscription', async () => {
    const { user } = await renderApp({ data: { subscriptions: [gym, cancelledClub] } });
    await user.press(screen.getByRole('button', { name: 'Cancelled 1' }));

    runRowAction('Club', 'resume');
    await advanceTimers();

    expect(screen.getByLabelText('Monthly total, ¥3,500')).toBeOnTheScreen();
  });

  test('is explained when it is all that is left', async () => {
    await renderApp({ data: { subscriptions: [cancelledClub] } });

    expect(screen.getByText('Nothing to pay')).toBeOnTheScreen();
  });
});
