import type { Scene } from '../scene';
import { controlDevice, press, swipeLeft, waitForText } from '../steps';
import {
  completeOnboarding,
  denyNotifications,
  expandCancelled,
  NEW_INSTALL,
  PLUS,
  ROWS,
} from './sharedSteps';

const raisePrices = [
  controlDevice((fakes) => fakes.publishCatalogUpdate()),
  waitForText('priceChanges.riseTitle'),
];

export const HOME_SCENES: Scene[] = [
  { name: 'onboarding-status', parameters: NEW_INSTALL, steps: [] },
  { name: 'onboarding-notifications', parameters: NEW_INSTALL, steps: [press('common.continue')] },
  { name: 'home', steps: [] },
  { name: 'home-empty', parameters: NEW_INSTALL, steps: completeOnboarding },
  { name: 'home-cancelled', isLong: true, steps: [expandCancelled] },
  { name: 'home-swipe', isLong: true, steps: [swipeLeft(ROWS.catalogPlan)] },
  { name: 'home-sort', steps: [press('home.sortBy')] },
  {
    name: 'home-notifications-denied',
    isLong: true,
    steps: [denyNotifications, waitForText('home.notices.permissionTitle')],
  },
  {
    name: 'home-price-change',
    parameters: { ...PLUS, scenario: 'sample' },
    isLong: true,
    steps: raisePrices,
  },
  {
    name: 'home-unconfirmed-cancellation',
    isLong: true,
    steps: [
      press(ROWS.catalogPlan),
      press('detail.markCancelled'),
      press('cancellation.date.beforeCharge'),
      press('cancellation.markCancelled'),
      press('common.back'),
      controlDevice((fakes) => fakes.clock.advanceDays(10)),
      waitForText('home.notices.confirmTitle'),
    ],
  },
  { name: 'usage-question', steps: [press('home.notices.questionTitle')] },
  { name: 'trial-decision', steps: [press('home.notices.trialTitle')] },
  { name: 'calendar', isLong: true, steps: [press('home.calendar')] },
  { name: 'calendar-empty-day', steps: [press('home.calendar'), press('calendar.noCharges')] },
  { name: 'detail', isLong: true, steps: [press(ROWS.catalogPlan)] },
  { name: 'detail-manual', isLong: true, steps: [press(ROWS.manual)] },
  { name: 'detail-trial', isLong: true, steps: [press(ROWS.trial)] },
  { name: 'detail-cancelling', isLong: true, steps: [press(ROWS.cancelling)] },
  { name: 'detail-cancelled', steps: [expandCancelled, press(ROWS.cancelled)] },
  {
    name: 'detail-price-history',
    parameters: { ...PLUS, scenario: 'sample' },
    isLong: true,
    steps: [...raisePrices, press('priceChanges.riseTitle')],
  },
  { name: 'detail-suggestion', steps: [press(ROWS.catalogPlan), press('review.monthlySaving')] },
  { name: 'delete-dialog', steps: [press(ROWS.manual), press('common.delete')] },
  {
    name: 'delete-toast',
    steps: [press(ROWS.manual), press('common.delete'), press('common.delete')],
  },
  { name: 'cancellation-mark', steps: [press(ROWS.catalogPlan), press('detail.markCancelled')] },
  {
    name: 'cancellation-question',
    steps: [
      press(ROWS.catalogPlan),
      press('detail.openCancellationPage'),
      waitForText('cancellation.question.title'),
    ],
  },
  {
    name: 'cancellation-no-page',
    steps: [press(ROWS.manual), press('detail.openCancellationPage')],
  },
  {
    name: 'cancellation-open-failed',
    steps: [
      controlDevice((fakes) => fakes.links.setFailing(true)),
      press(ROWS.catalogPlan),
      press('detail.openCancellationPage'),
      waitForText('cancellation.openFailed.title'),
    ],
  },
];
