import type { Scene } from '../scene';
import { fill, press, waitForText } from '../steps';
import { completeOnboarding, NEW_INSTALL, PLUS } from './sharedSteps';

const openReview = press('app.tabs.Review');
const openBudget = [openReview, press('review.budget')];
const openHistory = press('app.tabs.History');
const tickTwoSuggestions = [
  openReview,
  press('review.reason.unused'),
  press('review.reason.lowerTier'),
];
const addManually = [
  press('app.addSubscription'),
  press('addService.notListed'),
  fill('subscriptionForm.price', '980'),
  fill('subscriptionForm.name', 'Yoga'),
  press('common.save'),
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
      press('review.checkIn.startFirst'),
      press('common.usage.weekly'),
      waitForText('review.noSuggestions.title'),
    ],
  },
  { name: 'review-check-in', steps: [openReview, press('review.checkIn.message')] },
  { name: 'review-ticked', steps: tickTwoSuggestions },
  {
    name: 'review-hidden',
    isLong: true,
    steps: [openReview, press('review.hide'), press('review.hiddenTitle')],
  },
  {
    name: 'review-family-share',
    parameters: { scenario: 'sample' },
    steps: [openReview, press('review.reason.family')],
  },
  { name: 'apply-queue', steps: [...tickTwoSuggestions, press('review.apply')] },
  {
    name: 'apply-result',
    steps: [
      ...tickTwoSuggestions,
      press('review.apply'),
      press('common.notNow'),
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
    steps: [...openBudget, fill('budget.monthlyBudget', '6000')],
  },
  {
    name: 'budget-shortfall',
    parameters: { ...PLUS, scenario: 'sample' },
    steps: [...openBudget, fill('budget.monthlyBudget', '100')],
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
