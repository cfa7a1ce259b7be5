import type { Scene } from '../scene';
import { fill, press } from '../steps';
import { ROWS } from './sharedSteps';

const openAdd = press('app.addSubscription');
const openManualEntry = [openAdd, press('addService.notListed')];

export const FORM_SCENES: Scene[] = [
  { name: 'add', steps: [openAdd] },
  { name: 'add-category', isLong: true, steps: [openAdd, press('common.category.video')] },
  { name: 'add-no-results', steps: [openAdd, fill('addService.search', 'Zzyzx')] },
  { name: 'add-plan', steps: [openAdd, press(/^YouTube Premium$/)] },
  {
    name: 'add-plan-options',
    isLong: true,
    steps: [
      openAdd,
      press(/^Netflix$/),
      press('addPlan.useOwnPrice'),
      press('common.route.carrier'),
      press('subscriptionForm.trial'),
    ],
  },
  { name: 'manual-entry', isLong: true, steps: openManualEntry },
  {
    name: 'manual-entry-errors',
    isLong: true,
    steps: [
      ...openManualEntry,
      press('common.cycle.year'),
      fill('subscriptionForm.price', '12.5'),
      fill('subscriptionForm.cancelUrl', 'example'),
      fill('subscriptionForm.name', 'A'.repeat(41)),
    ],
  },
  {
    name: 'discard-dialog',
    steps: [...openManualEntry, fill('subscriptionForm.price', '980'), press('common.back')],
  },
  { name: 'edit', isLong: true, steps: [press(ROWS.catalogPlan), press('common.edit')] },
];
