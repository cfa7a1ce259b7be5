import type { cancellation as en } from '../en/cancellation';
import type { Translation } from '../Translation';

export const cancellation: Translation<typeof en> = {};
