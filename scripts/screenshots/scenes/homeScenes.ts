import type { Scene } from '../scene';
import { controlDevice, pressControl, swipeLeft, waitForText } from '../steps';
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
  {
    name: 'onboarding-notifications',
    parameters: NEW_INSTALL,
    steps: [pressControl('common.continue')],
  },
  { name: 'home', steps: [] },
  { name: 'home-empty', parameters: NEW_INSTALL, steps: completeOnboarding },
  { name: 'home-cancelled', isLong: true, steps: [expandCancelled] },
  { name: 'home-swipe', isLong: true, steps: [swipeLeft(ROWS.catalogPlan)] },
  { name: 'home-sort', steps: [pressControl('home.sortBy')] },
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
      pressControl(ROWS.catalogPlan),
      pressControl('detail.markCancelled'),
      pressControl('cancellation.date.beforeCharge'),
      pressControl('cancellation.markCancelled'),
      pressControl('common.back'),
      controlDevice((fakes) => fakes.clock.advanceDays(10)),
      waitForText('home.notices.confirmTitle'),
    ],
  },
  { name: 'usage-question', steps: [pressControl('home.notices.questionTitle')] },
  { name: 'trial-decision', steps: [pressControl('home.notices.trialTitle')] },
  { name: 'calendar', isLong: true, steps: [pressControl('home.calendar')] },
  {
    name: 'calendar-empty-day',
    steps: [pressControl('home.calendar'), pressControl('calendar.noCharges')],
  },
  { name: 'detail', isLong: true, steps: [pressControl(ROWS.catalogPlan)] },
  { name: 'detail-manual', isLong: true, steps: [pressControl(ROWS.manual)] },
  { name: 'detail-trial', isLong: true, steps: [pressControl(ROWS.trial)] },
  { name: 'detail-cancelling', isLong: true, steps: [pressControl(ROWS.cancelling)] },
  { name: 'detail-cancelled', steps: [expandCancelled, pressControl(ROWS.cancelled)] },
  {
    name: 'detail-price-history',
    parameters: { ...PLUS, scenario: 'sample' },
    isLong: true,
    steps: [...raisePrices, pressControl('priceChanges.riseTitle')],
  },
  {
    name: 'detail-suggestion',
    steps: [pressControl(ROWS.catalogPlan), pressControl('review.monthlySaving')],
  },
  { name: 'delete-dialog', steps: [pressControl(ROWS.manual), pressControl('common.delete')] },
  {
    name: 'delete-toast',
    steps: [
      pressControl(ROWS.manual),
      pressControl('common.delete'),
      pressControl('common.delete'),
    ],
  },
  {
    name: 'cancellation-mark',
    steps: [pressControl(ROWS.catalogPlan), pressControl('detail.markCancelled')],
  },
  {
    name: 'cancellation-question',
    steps: [
      pressControl(ROWS.catalogPlan),
      pressControl('detail.openCancellationPage'),
      waitForText('cancellation.question.title'),
    ],
  },
  {
    name: 'cancellation-no-page',
    steps: [pressControl(ROWS.manual), pressControl('detail.openCancellationPage')],
  },
  {
    name: 'cancellation-open-failed',
    steps: [
      controlDevice((fakes) => fakes.links.setFailing(true)),
      pressControl(ROWS.catalogPlan),
      pressControl('detail.openCancellationPage'),
      waitForText('cancellation.openFailed.title'),
    ],
  },
];
