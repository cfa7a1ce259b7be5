import { screen } from '@testing-library/react-native';

import { openTab, pressButtons, pressControl } from '../appActions';
import { buildSubscriptionRecord, buildUsageAnswer } from '../builders';
import { buildRecordForPlan } from '../fixtureCatalog';
import { renderReviewTab, toggleSuggestion } from '../reviewActions';

const streamly = buildRecordForPlan('streamly-standard');
const tunebox = buildRecordForPlan('tunebox-individual');
const melodia = buildRecordForPlan('melodia-standard');
const gym = buildSubscriptionRecord();

const lightStreamlyUse = {
  subscriptions: [streamly],
  usageAnswers: [buildUsageAnswer({ subscriptionId: streamly.id, answer: 'few' })],
};
const unusedGym = {
  subscriptions: [gym],
  usageAnswers: [buildUsageAnswer({ subscriptionId: gym.id, answer: 'none' })],
};

function querySuggestion(name) {
  return screen.queryByRole('checkbox', { name });
}

describe('suggestion cards', () => {
  test('a student plan is suggested to a student and not to a working adult', async () => {
    const app = await renderReviewTab({
      data: { subscriptions: [tunebox], settings: { status: 'student' } },
    });
    expect(querySuggestion(/^Tunebox, Student discount.*Save ¥500 a month/)).toBeOnTheScreen();

    await openTab(app, 'Settings');
    await pressControl(app, 'radio', 'Working adult');
    await openTab(app, 'Review');

    expect(querySuggestion(/Student discount/)).not.toBeOnTheScreen();
  });

  test('an overlap names the more expensive subscription and the one that stays', async () => {
    await renderReviewTab({ data: { subscriptions: [tunebox, melodia] } });

    expect(screen.getByRole('checkbox', { name: /Overlaps with/ })).toHaveAccessibleName(
      /^Melodia, Overlaps with Tunebox.*Save ¥1,080 a month/,
    );
  });

  test('a yearly plan states its upfront price', async () => {
    await renderReviewTab({ data: { subscriptions: [streamly] } });

    expect(querySuggestion(/Standard Yearly, ¥12,000 upfront for a year/)).toBeOnTheScreen();
  });

  test('a lower tier is labelled as one', async () => {
    await renderReviewTab({ data: lightStreamlyUse });

    expect(querySuggestion(/Lower tier for light use, Basic, ¥800 a month/)).toBeOnTheScreen();
  });

  test('a lower tier of a cloud service asks the user to check that their files fit', async () => {
    const subscriptions = [{ ...streamly, category: 'cloud' }];
    await renderReviewTab({ data: { ...lightStreamlyUse, subscriptions } });

    expect(querySuggestion(/¥800 a month\. Check that your files fit first/)).toBeOnTheScreen();
  });
});

describe('selection', () => {
  test('a tick lowers the projected total and shows the yearly saving', async () => {
    const app = await renderReviewTab({ data: lightStreamlyUse });

    await toggleSuggestion(app, /Lower tier/);

    expect(screen.getByLabelText('Projected total, ¥800')).toBeOnTheScreen();
    expect(screen.getByText('Saves ¥4,800 a year')).toBeOnTheScreen();
  });

  test('ticking a second suggestion for one subscription unticks the first', async () => {
    const app = await renderReviewTab({ data: lightStreamlyUse });
    await toggleSuggestion(app, /Lower tier/);

    await toggleSuggestion(app, /paid yearly/);

    expect(querySuggestion(/Lower tier/)).not.toBeChecked();
    expect(screen.getByLabelText('Projected total, ¥1,000')).toBeOnTheScreen();
  });

  test('unticking the last suggestion removes the Apply button', async () => {
    const app = await renderReviewTab({ data: unusedGym });
    await toggleSuggestion(app, /^Gym/);

    await toggleSuggestion(app, /^Gym/);

    expect(screen.queryByRole('button', { name: /^Apply/ })).not.toBeOnTheScreen();
  });

  test('a tick does not render the other cards, with 2,000 subscriptions', async () => {
    const subscriptions = Array.from({ length: 2000 }, (_, index) =>
      buildSubscriptionRecord({ customName: `Club ${index}` }),
    );
    const usageAnswers = subscriptions.map(({ id }) =>
      buildUsageAnswer({ subscriptionId: id, answer: 'none' }),
    );
    const app = await renderReviewTab({ data: { subscriptions, usageAnswers } });
    const previousProps = querySuggestion(/^Club 1,/).props;

    await toggleSuggestion(app, /^Club 0,/);

    expect(querySuggestion(/^Club 0,/)).toBeChecked();
    expect(querySuggestion(/^Club 1,/).props).toBe(previousProps);
  });
});

describe('family plans', () => {
  const data = { subscriptions: [tunebox] };

  test('a family saving is left out of the maximum saving', async () => {
    await renderReviewTab({ data: { subscriptions: [tunebox, streamly] } });

    expect(screen.getByText('Tick to save up to ¥200 a month')).toBeOnTheScreen();
  });

  test('the card and the projected total use the chosen share count', async () => {
    const app = await renderReviewTab({ data });
    await toggleSuggestion(app, /¥280 a month each for 6 people/);

    await pressButtons(app, /^3 people/);

    expect(querySuggestion(/¥560 a month each for 3 people, Save ¥420 a month/)).toBeChecked();
    expect(screen.getByLabelText('Projected total, ¥560')).toBeOnTheScreen();
  });

  test('closing the share question leaves the card unticked', async () => {
    const app = await renderReviewTab({ data });
    await toggleSuggestion(app, /when shared/);

    await app.pressBack();

    expect(querySuggestion(/when shared/)).not.toBeChecked();
  });

  test("applying records the user's share as the price", async () => {
    const app = await renderReviewTab({ data });
    await toggleSuggestion(app, /when shared/);
    await pressButtons(app, /^4 people/);

    await pressButtons(app, 'Apply 1 change');

    expect(app.readStoredData().subscriptions).toMatchObject([
      { planId: 'tunebox-family', priceYen: 420 },
    ]);
  });
});

describe('hidden suggestions', () => {
  test('a hidden suggestion leaves the list and the badge, also after a relaunch', async () => {
    const app = await renderReviewTab({ data: lightStreamlyUse });

    await pressButtons(app, /^Not for me, Streamly, Lower tier/);
    await app.relaunchApp();
    await pressControl(app, 'tab', 'Review, 1 suggestion');

    expect(querySuggestion(/Lower tier/)).not.toBeOnTheScreen();
  });

  test('hiding a ticked suggestion removes it from the projected total', async () => {
    const app = await renderReviewTab({ data: lightStreamlyUse });
    await toggleSuggestion(app, /Lower tier/);

    await pressButtons(app, /^Not for me, Streamly, Lower tier/);

    expect(screen.getByLabelText('Projected total, ¥1,200')).toBeOnTheScreen();
  });

  test('Undo restores a hidden suggestion', async () => {
    const app = await renderReviewTab({ data: unusedGym });
    await pressButtons(app, /^Not for me/);

    await pressButtons(app, 'Undo');

    expect(querySuggestion(/^Gym/)).toBeOnTheScreen();
  });

  test('the hidden list restores one suggestion', async () => {
    const app = await renderReviewTab({ data: lightStreamlyUse });
    await pressButtons(app, /^Not for me, Streamly, Lower tier/);
    await pressButtons(app, 'Hidden suggestions, 1');

    await pressButtons(app, /^Show again, Streamly/);

    expect(querySuggestion(/Lower tier/)).toBeOnTheScreen();
  });

  test('the all-hidden state restores every suggestion', async () => {
    const app = await renderReviewTab({ data: lightStreamlyUse });
    await pressButtons(app, /^Not for me, Streamly, Lower tier/);
    await pressButtons(app, /^Not for me/);

    await pressButtons(app, 'Show them again');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('a changed usage answer restores a hidden suggestion', async () => {
    const app = await renderReviewTab({ data: { subscriptions: [streamly] } });
    await pressButtons(app, /^Not for me/);

    await pressButtons(app, 'Find my savings');
    await pressButtons(app, 'Weekly or more');

    expect(querySuggestion(/paid yearly/)).toBeOnTheScreen();
  });
});

describe('states without suggestions', () => {
  test('the check-in takes one tap per subscription and ends on the suggestions', async () => {
    const yoga = buildSubscriptionRecord({ customName: 'Yoga', priceYen: 3000 });
    const app = await renderReviewTab({ data: { subscriptions: [gym, yoga] } });

    await pressButtons(app, 'Find my savings');
    await pressButtons(app, 'Never');
    await pressButtons(app, 'Weekly or more');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Yoga, Not used.*Save ¥3,000/);
    expect(screen.queryByText(/^Check in on/)).not.toBeOnTheScreen();
  });

  test('an empty list offers to add a subscription', async () => {
    const app = await renderReviewTab({});

    await pressButtons(app, 'Add your first subscription');

    expect(screen.getByRole('button', { name: 'Not listed' })).toBeOnTheScreen();
  });

  test('a fully answered list without savings says so', async () => {
    const usageAnswers = [buildUsageAnswer({ subscriptionId: gym.id })];
    await renderReviewTab({ data: { subscriptions: [gym], usageAnswers } });

    expect(screen.getByRole('heading', { name: 'Nothing to trim' })).toBeOnTheScreen();
  });
});
