import type { trial as en } from '../en/trial';
import type { Translation } from '../Translation';

export const trial: Translation<typeof en> = {};
