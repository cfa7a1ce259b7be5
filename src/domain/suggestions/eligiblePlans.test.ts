import { buildCatalogPlan } from '../../../test/builders';
import {
  buildRecordForPlan,
  FIXTURE_CATALOG,
  FIXTURE_CATALOG_FILE,
} from '../../../test/fixtureCatalog';
import { indexCatalog } from '../catalog/indexCatalog';
import { findCheaperStudentPlan, getPlanSwitchReason, listEligiblePlans } from './eligiblePlans';

test.each([
  ['only the student plan for a student', 'tunebox-individual', 'student', ['tunebox-student']],
  ['no student, family or conditional plan for a worker', 'tunebox-individual', 'worker', []],
  ['no single seat for a family', 'tunebox-family', 'student', []],
  [
    "the service's other plans of any tier",
    'streamly-standard',
    'worker',
    ['streamly-basic', 'streamly-yearly', 'streamly-premium'],
  ],
] as const)('listEligiblePlans returns %s', (_, planId, status, expected) => {
  const plans = listEligiblePlans(buildRecordForPlan(planId), FIXTURE_CATALOG, status);

  expect(plans.map(({ id }) => id)).toEqual(expected);
});

test('a student in a trial is offered the cheaper student plan', () => {
  const record = buildRecordForPlan('tunebox-individual', { trialEndDate: '2027-01-20' });

  expect(findCheaperStudentPlan(record, FIXTURE_CATALOG, 'student')?.id).toBe('tunebox-student');
});

test('a student plan of another tier is not offered for a trial', () => {
  const student = buildCatalogPlan({ serviceId: 'streamly', priceYen: 600, kind: 'student' });
  const catalog = indexCatalog({
    ...FIXTURE_CATALOG_FILE,
    plans: [...FIXTURE_CATALOG.plans, student],
  });

  expect(
    findCheaperStudentPlan(buildRecordForPlan('streamly-premium'), catalog, 'student'),
  ).toBeNull();
});

test("a higher tier's discounted plan is not called a lower tier", () => {
  const basic = buildCatalogPlan({ tier: 'basic', priceYen: 800 });
  const premium = buildCatalogPlan({ tier: 'premium', priceYen: 1200 });
  const student = buildCatalogPlan({ tier: 'premium', priceYen: 600, kind: 'student' });
  const catalog = indexCatalog({ ...FIXTURE_CATALOG_FILE, plans: [basic, premium, student] });

  expect(getPlanSwitchReason(basic, student, catalog)).toBe('student');
});
