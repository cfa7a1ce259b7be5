import { buildSubscriptionRecord } from '../../../test/builders';
import { FIXTURE_CATALOG } from '../../../test/fixtureCatalog';
import { resolveSubscription } from './resolveSubscription';
import { sortSubscriptions } from './sortSubscriptions';

const subscriptions = [
  buildSubscriptionRecord({ customName: 'Ending', priceYen: 700, cancelDate: '2027-01-12' }),
  buildSubscriptionRecord({ customName: 'annual', priceYen: 6000, cycle: 'year' }),
  buildSubscriptionRecord({ customName: 'Monthly', priceYen: 600 }),
].map((record) => resolveSubscription(record, '2027-01-11'));

test.each([
  ['nextCharge', 'no next charge last', ['Monthly', 'annual', 'Ending']],
  ['price', 'highest monthly equivalent first', ['Ending', 'Monthly', 'annual']],
  ['name', 'ignoring case', ['annual', 'Ending', 'Monthly']],
] as const)('sorts by %s, %s', (sortOrder, _, expected) => {
  const sorted = sortSubscriptions(subscriptions, sortOrder, FIXTURE_CATALOG, 'en');

  expect(sorted.map(({ customName }) => customName)).toEqual(expected);
});
