import { createTestStore } from '../../../test/createTestStore';

test('an answer to a query from before a purchase is discarded', () => {
  const { actions, getData } = createTestStore();
  const applyAnswer = actions.startEntitlementUpdate();

  actions.setPlus(true);
  applyAnswer(false);

  expect(getData().settings.plus).toBe(true);
});

test('the later of two overlapping queries wins', () => {
  const { actions, getData } = createTestStore({ settings: { plus: true } });
  const applyFirstAnswer = actions.startEntitlementUpdate();
  const applySecondAnswer = actions.startEntitlementUpdate();

  applyFirstAnswer(true);
  applySecondAnswer(false);

  expect(getData().settings.plus).toBe(false);
});

const UNSEEN_CHANGE = {
  planId: 'streamly-standard',
  oldYen: 1000,
  newYen: 1200,
  effective: '2026-12-01',
  seen: false,
};

test('gaining Plus marks earlier price changes as seen', () => {
  const { actions, getData } = createTestStore({ priceChanges: [UNSEEN_CHANGE] });

  actions.setPlus(true);

  expect(getData().priceChanges).toMatchObject([{ seen: true }]);
});

test('a repeated entitlement changes nothing', () => {
  const { actions, getData } = createTestStore({
    settings: { plus: true },
    priceChanges: [UNSEEN_CHANGE],
  });
  const dataBefore = getData();

  actions.setPlus(true);

  expect(getData()).toBe(dataBefore);
});
