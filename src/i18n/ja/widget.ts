import type { widget as en } from '../en/widget';
import type { Translation } from '../Translation';

export const widget: Translation<typeof en> = {};
