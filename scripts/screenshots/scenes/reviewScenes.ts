import type { Scene } from '../scene';
import { fillField, pressControl, waitForText } from '../steps';
import { completeOnboarding, NEW_INSTALL, PLUS } from './sharedSteps';

const openReview = pressControl('app.tabs.Review');
const openBudget = [openReview, pressControl('review.budget')];
const openHistory = pressControl('app.tabs.History');
const selectTwoSuggestions = [
  openReview,
  pressControl('review.reason.unused'),
  pressControl('review.reason.lowerTier'),
];
const addManually = [
  pressControl('app.addSubscription'),
  pressControl('addService.notListed'),
  fillField('subscriptionForm.price', '980'),
  fillField('subscriptionForm.name', 'Yoga'),
  pressControl('common.save'),
];

export const REVIEW_SCENES: Scene[] = [
  { name: 'review', isLong: true, steps: [openReview] },
  { name: 'review-empty', parameters: NEW_INSTALL, steps: [...completeOnboarding, openReview] },
  {
    name: 'review-first-check-in',
    parameters: NEW_INSTALL,
    steps: [...completeOnboarding, ...addManually, openReview],
  },
  {
    name: 'review-no-suggestions',
    parameters: NEW_INSTALL,
    steps: [
      ...completeOnboarding,
      ...addManually,
      openReview,
      pressControl('review.checkIn.startFirst'),
      pressControl('common.usage.weekly'),
      waitForText('review.noSuggestions.title'),
    ],
  },
  { name: 'review-check-in', steps: [openReview, pressControl('review.checkIn.message')] },
  { name: 'review-ticked', steps: selectTwoSuggestions },
  {
    name: 'review-hidden',
    isLong: true,
    steps: [openReview, pressControl('review.hide'), pressControl('review.hiddenTitle')],
  },
  {
    name: 'review-all-hidden',
    parameters: NEW_INSTALL,
    isLong: true,
    steps: [
      ...completeOnboarding,
      ...addManually,
      openReview,
      pressControl('review.checkIn.startFirst'),
      pressControl('common.usage.none'),
      pressControl('review.hide'),
      waitForText('review.allHidden.title'),
    ],
  },
  {
    name: 'review-family-share',
    parameters: { scenario: 'sample' },
    steps: [openReview, pressControl('review.reason.family')],
  },
  { name: 'apply-queue', steps: [...selectTwoSuggestions, pressControl('review.apply')] },
  {
    name: 'apply-result',
    steps: [
      ...selectTwoSuggestions,
      pressControl('review.apply'),
      pressControl('common.notNow'),
      waitForText('review.result.title'),
    ],
  },
  { name: 'budget-locked', steps: openBudget },
  {
    name: 'budget-empty',
    parameters: { ...NEW_INSTALL, ...PLUS },
    steps: [...completeOnboarding, ...openBudget],
  },
  { name: 'budget-start', parameters: PLUS, steps: openBudget },
  {
    name: 'budget-result',
    parameters: PLUS,
    isLong: true,
    steps: [...openBudget, fillField('budget.monthlyBudget', '6000')],
  },
  {
    name: 'budget-shortfall',
    parameters: { ...PLUS, scenario: 'sample' },
    steps: [...openBudget, fillField('budget.monthlyBudget', '100')],
  },
  { name: 'history', isLong: true, steps: [openHistory] },
  {
    name: 'history-first-month',
    parameters: NEW_INSTALL,
    isLong: true,
    steps: [...completeOnboarding, ...addManually, openHistory],
  },
  { name: 'history-empty', parameters: NEW_INSTALL, steps: [...completeOnboarding, openHistory] },
];
