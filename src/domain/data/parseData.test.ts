import { buildStoredData, buildSubscriptionRecord, buildUsageAnswer } from '../../../test/builders';
import { storedDataSchema } from './dataSchema';
import { parseData, parseJson } from './parseData';

const record = buildSubscriptionRecord({ id: 'subscription' });
const data = buildStoredData({ subscriptions: [record], usageAnswers: [buildUsageAnswer()] });

test('text with a BOM and CRLF line ends parses to the same data', () => {
  const text = `\uFEFF${JSON.stringify(data, null, 2).replace(/\n/g, '\r\n')}\r\n`;

  expect(parseData(parseJson(text), storedDataSchema)).toEqual({ isValid: true, data });
});

test('truncated text reports notJson', () => {
  expect(parseData(parseJson('{"formatVersion":'), storedDataSchema)).toEqual({
    isValid: false,
    cause: { kind: 'notJson' },
  });
});

test.each([
  [{ kind: 'newerVersion', formatVersion: 2 }, { formatVersion: 2 }],
  [{ kind: 'invalidField', path: 'formatVersion' }, { formatVersion: undefined }],
  [
    { kind: 'invalidField', path: 'subscriptions[0].priceYen' },
    { subscriptions: [{ ...record, priceYen: -1 }] },
  ],
  [
    { kind: 'duplicateId', table: 'subscriptions', id: 'subscription' },
    { subscriptions: [record, record] },
  ],
  [
    { kind: 'orphanedAnswer', answerId: 'answer' },
    { usageAnswers: [buildUsageAnswer({ id: 'answer', subscriptionId: 'missing' })] },
  ],
])('reports the cause %j', (cause, fields) => {
  expect(parseData({ ...data, ...fields }, storedDataSchema)).toEqual({ isValid: false, cause });
});
