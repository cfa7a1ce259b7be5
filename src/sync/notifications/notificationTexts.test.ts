import { buildRecordForPlan, FIXTURE_CATALOG } from '../../../test/fixtureCatalog';
import { createLocalization } from '../../i18n/localization';
import { buildPayload } from './notificationTexts';

const record = buildRecordForPlan('streamly-standard');
const date = '2027-01-14';
const change = { planId: record.planId, oldYen: 1000, newYen: 1200, effective: date, seen: false };
const TOPICS = {
  usage: { kind: 'usage', record, date },
  trial: { kind: 'trial', record, date },
  cancelReminder: { kind: 'cancelReminder', record, date },
  ending: { kind: 'cancelReminder', record: { ...record, isCancellationConfirmed: true }, date },
  priceRise: { kind: 'priceRise', record, change },
};

function buildText(topic, language = 'en', isLockEnabled = false) {
  const localization = createLocalization(language);
  const payload = buildPayload(topic, { catalog: FIXTURE_CATALOG, localization, isLockEnabled });
  return `${payload.title} ${payload.body}`;
}

describe.each([
  ['en', 'Streamly', 'Jan 14'],
  ['ja', 'ストリームリー', '1月14日'],
])('in %s', (language, expectedName, expectedDate) => {
  test.each(Object.keys(TOPICS))('%s names the service, the amount and the date', (name) => {
    const text = buildText(TOPICS[name], language);

    expect(text).toContain(expectedName);
    expect(text).toContain('¥1,200');
    expect(text).toContain(expectedDate);
  });

  test.each(Object.keys(TOPICS))('%s has no name or amount with the lock on', (name) => {
    expect(buildText(TOPICS[name], language, true)).not.toMatch(new RegExp(`${expectedName}|¥`));
  });
});

test.each([
  [1200, 'Streamly has raised its price'],
  [800, 'Streamly has lowered its price'],
])('a change from 1000 to %i has the title "%s"', (newYen, expectedTitle) => {
  expect(buildText({ ...TOPICS.priceRise, change: { ...change, newYen } })).toContain(
    expectedTitle,
  );
});

test('a confirmed cancellation does not ask the user to cancel', () => {
  expect(buildText(TOPICS.ending)).toBe(
    'Streamly is ending It ends on Thu, Jan 14, which saves you ¥1,200 a month.',
  );
});

test.each(['$& Co', '{{price}}', '$t(common.ok)'])('the name %s stays literal', (customName) => {
  expect(buildText({ ...TOPICS.usage, record: { ...record, customName } })).toContain(
    `Still using ${customName}?`,
  );
});
