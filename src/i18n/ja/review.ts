import type { review as en } from '../en/review';
import type { Translation } from '../Translation';

export const review: Translation<typeof en> = {};
