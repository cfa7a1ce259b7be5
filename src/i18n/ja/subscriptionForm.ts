import type { subscriptionForm as en } from '../en/subscriptionForm';
import type { Translation } from '../Translation';

export const subscriptionForm: Translation<typeof en> = {};
