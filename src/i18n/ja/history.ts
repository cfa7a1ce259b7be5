import type { history as en } from '../en/history';
import type { Translation } from '../Translation';

export const history: Translation<typeof en> = {};
