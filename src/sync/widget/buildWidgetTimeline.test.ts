import fc from 'fast-check';

import { dateArbitrary, PROPERTY_OPTIONS, recordArbitrary } from '../../../test/arbitraries';
import { buildSubscriptionRecord } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { buildRecordForPlan } from '../../../test/fixtureCatalog';
import { addDays, addMonths, toMonthKey } from '../../domain/dates/calendar';
import { getDisplayName } from '../../domain/subscriptions/displayNames';
import { formatYen } from '../../i18n/formatters';
import { createLocalization } from '../../i18n/localization';
import { selectMonthlyDifference } from '../../store/selectors/historySelectors';
import {
  selectListedSubscriptions,
  selectMonthlyTotal,
} from '../../store/selectors/subscriptionSelectors';
import { buildWidgetTimeline } from './buildWidgetTimeline';

const ENGLISH = createLocalization('en');
const DATA = {
  subscriptions: [buildRecordForPlan('streamly-standard')],
  monthlySnapshots: [{ month: '2026-12', totalYen: 1500 }],
  lastChangeMonth: '2027-01',
};

function buildTimeline(data, localization = ENGLISH) {
  return buildWidgetTimeline(createTestStore(data).store.getState(), localization);
}

const getFirstContent = (data, localization) =>
  buildTimeline(data, localization).entries[0].content;

function describeDifference(differenceYen) {
  if (differenceYen === null) {
    return undefined;
  }
  const arrow = differenceYen > 0 ? '↑' : '↓';
  return differenceYen === 0 ? 'No change' : `${arrow} ${formatYen(Math.abs(differenceYen))}`;
}

function readHome(state) {
  const subscriptions = selectListedSubscriptions(state);
  return {
    totalText: formatYen(selectMonthlyTotal(state)),
    differenceText: describeDifference(selectMonthlyDifference(state)),
    subscriptionCount: subscriptions.length,
    charges: subscriptions
      .filter(({ nextChargeDate }) => nextChargeDate !== null)
      .slice(0, 3)
      .map((subscription) => [
        getDisplayName(subscription, state.catalog, 'en'),
        formatYen(subscription.priceYen),
        ENGLISH.formatDate(subscription.nextChargeDate, 'monthDay'),
      ]),
  };
}

function readWidget({ totalText, difference, footerText, charges }) {
  return {
    totalText,
    differenceText: difference?.text,
    subscriptionCount: parseInt(footerText),
    charges: charges.map(({ name, amountText, dateText }) => [
      name,
      amountText,
      dateText.replace(/, \d{4}$/, ''),
    ]),
  };
}

const recordsArbitrary = fc.array(recordArbitrary, { minLength: 1, maxLength: 8, size: 'max' });

test("agrees with Home's selectors on every day of the next year", () => {
  const monthOffsetArbitrary = fc.integer({ min: -2, max: 1 });
  fc.assert(
    fc.property(recordsArbitrary, dateArbitrary, monthOffsetArbitrary, (records, today, offset) => {
      const data = {
        subscriptions: records,
        lastChangeMonth: addMonths(toMonthKey(today), offset),
      };
      const { store, services, select, setNow } = createTestStore(data, `${today}T10:00`);
      services.widget.setTimeline(buildWidgetTimeline(store.getState(), ENGLISH));

      for (let dayCount = 0; dayCount <= 365; dayCount += 1) {
        setNow(`${addDays(today, dayCount)}T10:00`);
        expect(readWidget(services.widget.getContent())).toEqual(select(readHome));
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});

test('no entry repeats the one before it', () => {
  fc.assert(
    fc.property(recordsArbitrary, (subscriptions) => {
      const contents = buildTimeline({ ...DATA, subscriptions }).entries.map(({ content }) =>
        JSON.stringify(content),
      );

      expect(contents.filter((content, index) => content === contents[index - 1])).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('formats a summary in English', () => {
  expect(getFirstContent(DATA)).toEqual({
    kind: 'summary',
    title: 'Monthly',
    totalText: '¥1,200',
    difference: { direction: 'down', text: '↓ ¥300' },
    nextChargeLabel: 'Next · Jan 20',
    charges: [{ name: 'Streamly', dateText: 'Jan 20', amountText: '¥1,200', color: '#E50914' }],
    footerText: '1 subscription',
    accessibilityLabel:
      'Monthly total ¥1,200, Down ¥300 from last month, Next charge Jan 20, Streamly ¥1,200',
  });
});

test('formats a summary in Japanese', () => {
  expect(getFirstContent(DATA, createLocalization('ja'))).toMatchObject({
    title: '月額合計',
    nextChargeLabel: '次回・1月20日',
    charges: [{ name: 'ストリームリー' }],
    footerText: 'サブスク1件',
  });
});

test('adds the year to a distant charge', () => {
  const subscriptions = [buildSubscriptionRecord({ cycle: 'year' })];

  expect(getFirstContent({ subscriptions }).nextChargeLabel).toBe('Next · Dec 20, 2027');
});

test('labels a summary that has no upcoming charge', () => {
  const subscriptions = [buildSubscriptionRecord({ cancelDate: '2027-01-01' })];

  expect(getFirstContent({ subscriptions }).nextChargeLabel).toBe('No upcoming charges');
});

test('holds the empty message without subscriptions', () => {
  expect(getFirstContent({})).toEqual({ kind: 'empty', message: 'Add your first subscription' });
});

test('holds only the locked message with the lock on', () => {
  expect(buildTimeline({ ...DATA, settings: { lockEnabled: true } }).entries).toEqual([
    { date: '2027-01-11', content: { kind: 'locked', message: 'Open Sentei to see your total' } },
  ]);
});

test('ends with an entry that asks to open the app', () => {
  expect(buildTimeline(DATA).entries.at(-1)).toEqual({
    date: '2028-02-01',
    content: { kind: 'empty', message: 'Open Sentei to see your total' },
  });
});

test.each([
  [true, '#0369A1'],
  [false, '#5B21B6'],
])('with plus %s the ocean setting gives the accent %s', (plus, expectedColor) => {
  const { accentColors } = buildTimeline({ settings: { plus, themeColor: 'ocean' } });

  expect(accentColors.light).toBe(expectedColor);
});
