import type { addService as en } from '../en/addService';
import type { Translation } from '../Translation';

export const addService: Translation<typeof en> = {};
