import { FIXTURE_CATALOG } from '../../../test/fixtureCatalog';
import { createFormSchema } from './formSchema';
import { getManualValues } from './formValues';

const environment = { catalog: FIXTURE_CATALOG, language: 'en', today: '2027-01-11', record: null };

test.each([
  ['2027-01-10', false],
  ['2027-01-11', true],
])('on 11 January, a new trial that ends on %s is valid: %s', (trialEndDate, expected) => {
  const values = { ...getManualValues('Gym'), price: '500', trialEndDate };

  expect(createFormSchema(environment).safeParse(values).success).toBe(expected);
});
