import type { paywall as en } from '../en/paywall';
import type { Translation } from '../Translation';

export const paywall: Translation<typeof en> = {};
