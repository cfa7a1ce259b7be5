import { readFileSync } from 'node:fs';

import { buildStoredData, buildSubscriptionRecord } from '../../../test/builders';
import { parseBackup, readBackupFile, serializeBackup } from './backupFile';

const CREATED_AT = '2027-01-03T01:30:00.000Z';
const FORMAT_1_TEXT = readFileSync('test/fixtures/backupFormat1.json', 'utf8');

function buildRecords(subscriptionCount) {
  return Array.from({ length: subscriptionCount }, () => buildSubscriptionRecord());
}

test('a format 1 backup opens with every table intact', () => {
  const { formatVersion, ...expectedFields } = JSON.parse(FORMAT_1_TEXT);

  expect(formatVersion).toBe(1);
  expect(parseBackup(FORMAT_1_TEXT)).toMatchObject({ isValid: true, data: expectedFields });
});

test('a backup omits the fields that apply to one device only', () => {
  const json = JSON.parse(serializeBackup(buildStoredData(), CREATED_AT));

  expect(Object.keys(json)).toEqual([
    'app',
    'createdAt',
    'formatVersion',
    'settings',
    'subscriptions',
    'usageAnswers',
    'dismissedSuggestions',
    'reviewEvents',
    'monthlySnapshots',
    'priceChanges',
    'lastChangeMonth',
  ]);
});

test.each([
  ['a byte order mark', `\uFEFF${FORMAT_1_TEXT}`],
  ['CRLF line ends', FORMAT_1_TEXT.replaceAll('\n', '\r\n')],
  ['no whitespace', JSON.stringify(JSON.parse(FORMAT_1_TEXT))],
  ['surrounding blank lines', `\n\n${FORMAT_1_TEXT}\n \n`],
])('a backup with %s parses to the same data', (_, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(FORMAT_1_TEXT));
});

test.each(['null', '[]', '42', '{"formatVersion":1}', '{"app":"other","formatVersion":9}'])(
  'the JSON %s reports otherApp',
  (text) => {
    expect(parseBackup(text)).toEqual({ isValid: false, cause: { kind: 'otherApp' } });
  },
);

test('a backup of 2,000 subscriptions opens', () => {
  const text = serializeBackup(buildStoredData({ subscriptions: buildRecords(2000) }), CREATED_AT);

  expect(parseBackup(text).data.subscriptions).toHaveLength(2000);
});

test('a backup of 2,001 subscriptions reports tooManySubscriptions', () => {
  const text = JSON.stringify({ ...JSON.parse(FORMAT_1_TEXT), subscriptions: buildRecords(2001) });

  expect(parseBackup(text).cause).toEqual({ kind: 'tooManySubscriptions' });
});

test('a file over 64 MB is refused without being read', async () => {
  const readText = jest.fn();

  const result = await readBackupFile({ sizeBytes: 64 * 1024 * 1024 + 1, readText });

  expect(result.cause).toEqual({ kind: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});

test('a rejected read reports unreadable', async () => {
  const readText = () => Promise.reject(new Error('Invalid UTF-8'));

  expect((await readBackupFile({ sizeBytes: 10, readText })).cause).toEqual({ kind: 'unreadable' });
});
