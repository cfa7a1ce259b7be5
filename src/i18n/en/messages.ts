import { about } from './about';
import { addPlan } from './addPlan';
import { addService } from './addService';
import { ads } from './ads';
import { app } from './app';
import { appearance } from './appearance';
import { backup } from './backup';
import { budget } from './budget';
import { calendar } from './calendar';
import { cancellation } from './cancellation';
import { common } from './common';
import { detail } from './detail';
import { history } from './history';
import { home } from './home';
import { lock } from './lock';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { priceChanges } from './priceChanges';
import { recovery } from './recovery';
import { review } from './review';
import { settings } from './settings';
import { subscriptionForm } from './subscriptionForm';
import { trial } from './trial';
import { usage } from './usage';
import { widget } from './widget';

export const en = {
  about,
  addPlan,
  addService,
  ads,
  app,
  appearance,
  backup,
  budget,
  calendar,
  cancellation,
  common,
  detail,
  history,
  home,
  lock,
  notifications,
  onboarding,
  paywall,
  priceChanges,
  recovery,
  review,
  settings,
  subscriptionForm,
  trial,
  usage,
  widget,
};
