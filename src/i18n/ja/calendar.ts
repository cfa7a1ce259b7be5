import type { calendar as en } from '../en/calendar';
import type { Translation } from '../Translation';

export const calendar: Translation<typeof en> = {};
