import { fireEvent, screen } from '@testing-library/react-native';

import { buildUsageAnswer } from '../builders';
import { buildRecordForPlan } from '../fixtureCatalog';
import { enterText, pressButton } from '../formActions';
import { renderApp } from '../renderApp';

const streamly = buildRecordForPlan('streamly-standard');

async function openDetail(data = {}) {
  const app = await renderApp({ data: { subscriptions: [streamly], ...data } });
  await pressButton(app.user, /^Streamly, /);
  return app;
}

test('the summary shows plan, route, price and next charge', async () => {
  await openDetail();

  expect(screen.getByText('Standard · Website')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monthly, ¥1,200')).toBeOnTheScreen();
  expect(screen.getByText('Next charge Jan 20')).toBeOnTheScreen();
});

test('only the three latest answers are shown, oldest first', async () => {
  const usageAnswers = [
    ['2026-09', 'none'],
    ['2026-10', 'weekly'],
    ['2026-11', 'weekly'],
    ['2026-12', 'few'],
  ].map(([month, answer]) =>
    buildUsageAnswer({
      subscriptionId: streamly.id,
      answer,
      askedFor: `${month}-20`,
      answeredAt: `${month}-17T03:00:00.000Z`,
    }),
  );
  await openDetail({ usageAnswers });

  const answers = screen.getAllByText(/^(Weekly|A few times|Never)$/);

  expect(answers.map((answer) => answer.props.children)).toEqual([
    'Weekly',
    'Weekly',
    'A few times',
  ]);
});

test('the Keep switch is stored', async () => {
  const { user, readStoredData } = await openDetail();

  await user.press(screen.getByRole('switch', { name: /^Keep/ }));

  expect(readStoredData().subscriptions[0].keep).toBe(true);
});

test('a note is stored as it is typed', async () => {
  const { user, readStoredData } = await openDetail();

  await user.type(screen.getByLabelText('Note'), '家族カード', { skipBlur: true });

  expect(readStoredData().subscriptions[0].note).toBe('家族カード');
});

test('a note over the limit shows an error and stays in the field', async () => {
  await openDetail();
  const longNote = 'a'.repeat(501);

  fireEvent.changeText(screen.getByLabelText('Note'), longNote);

  expect(screen.getByText('Not saved yet: shorten it to 500 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(longNote);
});

describe('leaving the screen', () => {
  test('asks before a note over the limit is discarded', async () => {
    const { user } = await openDetail();
    await enterText(user, 'Note', 'a'.repeat(501));

    await pressButton(user, 'Back');
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(501));
  });

  test('asks before a note that failed to save is discarded', async () => {
    const { user, services } = await openDetail();
    services.storage.setFailing(true);
    await enterText(user, 'Note', 'Family card');
    await pressButton(user, 'OK');

    await pressButton(user, 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('does not ask once the note is shortened', async () => {
    const { user } = await openDetail();
    await enterText(user, 'Note', 'a'.repeat(501));
    await enterText(user, 'Note', 'a'.repeat(500));

    await pressButton(user, 'Back');

    expect(screen.getByLabelText('Monthly total, ¥1,200')).toBeOnTheScreen();
  });

  test('does not ask about the note of a deleted subscription', async () => {
    const { user } = await openDetail();
    await enterText(user, 'Note', 'a'.repeat(501));

    await pressButton(user, 'Delete');
    await pressButton(user, 'Delete');

    expect(screen.getByText('Add your first subscription')).toBeOnTheScreen();
  });
});

test('deleting returns to Home', async () => {
  const { user } = await openDetail();

  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await pressButton(user, 'Delete');

  expect(screen.getByText('Add your first subscription')).toBeOnTheScreen();
});
