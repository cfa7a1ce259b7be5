import type { Scene } from '../scene';
import { fillField, pressControl } from '../steps';
import { ROWS } from './sharedSteps';

const openAdd = pressControl('app.addSubscription');
const openManualEntry = [openAdd, pressControl('addService.notListed')];

export const FORM_SCENES: Scene[] = [
  { name: 'add', steps: [openAdd] },
  { name: 'add-category', isLong: true, steps: [openAdd, pressControl('common.category.video')] },
  { name: 'add-no-results', steps: [openAdd, fillField('addService.search', 'Zzyzx')] },
  { name: 'add-plan', steps: [openAdd, pressControl(/^YouTube Premium$/)] },
  {
    name: 'add-plan-options',
    isLong: true,
    steps: [
      openAdd,
      pressControl(/^Netflix$/),
      pressControl('addPlan.useOwnPrice'),
      pressControl('common.route.carrier'),
      pressControl('subscriptionForm.trial'),
    ],
  },
  { name: 'manual-entry', isLong: true, steps: openManualEntry },
  {
    name: 'manual-entry-errors',
    isLong: true,
    steps: [
      ...openManualEntry,
      pressControl('common.cycle.year'),
      fillField('subscriptionForm.price', '12.5'),
      fillField('subscriptionForm.cancelUrl', 'example'),
      fillField('subscriptionForm.name', 'A'.repeat(41)),
    ],
  },
  {
    name: 'date-picker',
    isLong: true,
    hasSystemControls: true,
    steps: [...openManualEntry, pressControl('subscriptionForm.nextCharge')],
  },
  {
    name: 'discard-dialog',
    steps: [
      ...openManualEntry,
      fillField('subscriptionForm.price', '980'),
      pressControl('common.back'),
    ],
  },
  {
    name: 'edit',
    isLong: true,
    steps: [pressControl(ROWS.catalogPlan), pressControl('common.edit')],
  },
];
