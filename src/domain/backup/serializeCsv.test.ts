import Papa from 'papaparse';

import { buildSubscriptionRecord } from '../../../test/builders';
import { buildRecordForPlan, FIXTURE_CATALOG } from '../../../test/fixtureCatalog';
import { serializeCsv } from './serializeCsv';

const OPTIONS = { catalog: FIXTURE_CATALOG, language: 'en', today: '2027-01-11' };
const HEADER_LINE = '\uFEFFname,plan,price,cycle,monthly,route,state,next charge,cancel date\r\n';

function exportRow(record, options = OPTIONS) {
  return Papa.parse(serializeCsv([record], options), { header: true, newline: '\r\n' }).data[0];
}

test('no subscriptions give one byte order mark and the header', () => {
  expect(serializeCsv([], OPTIONS)).toBe(HEADER_LINE);
});

test('subscriptions in every state get a CRLF row with plain integers', () => {
  const records = [
    buildRecordForPlan('streamly-yearly', { billingAnchorDate: '2026-12-20' }),
    buildSubscriptionRecord({ trialEndDate: '2027-01-15', billingAnchorDate: '2027-01-15' }),
    buildSubscriptionRecord({ cancelDate: '2027-01-25', route: 'carrier' }),
    buildSubscriptionRecord({ cancelDate: '2027-01-05', priceYen: 0 }),
  ];

  expect(serializeCsv(records, OPTIONS)).toBe(
    HEADER_LINE +
      'Streamly,Standard Yearly,12000,year,1000,web,active,2027-12-20,\r\n' +
      'Gym,,1000,month,1000,web,trial,2027-01-15,\r\n' +
      'Gym,,1000,month,1000,carrier,cancelling,2027-01-20,2027-01-25\r\n' +
      'Gym,,0,month,0,web,cancelled,,2027-01-05\r\n',
  );
});

test('catalog names follow the language', () => {
  const row = exportRow(buildRecordForPlan('tunebox-student'), { ...OPTIONS, language: 'ja' });

  expect(row).toMatchObject({ name: 'チューンボックス', plan: '学生' });
});

test.each(['A,"B"', 'dアニメストア', 'Disney+', 'two\nlines'])(
  'the name %j is read back unchanged',
  (name) => {
    expect(exportRow(buildSubscriptionRecord({ customName: name })).name).toBe(name);
  },
);

test.each(['=1+1', '+81', '-5', '@SUM(A1)', '\t=1', '\r=1', '=1\n+1', '＝1+1'])(
  'the formula %j is escaped with an apostrophe',
  (text) => {
    const row = exportRow(buildSubscriptionRecord({ customName: text, savedPlanName: text }));

    expect(row).toMatchObject({ name: `'${text}`, plan: `'${text}` });
  },
);
