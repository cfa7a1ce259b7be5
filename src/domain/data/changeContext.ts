import type { CurrentTime } from '../subscriptions/subscriptionRecords';
import type { StoredData } from './dataSchema';

/** What a change takes from outside the data. */
export interface ChangeContext extends CurrentTime {
  createId: () => string;
}

/** Returns the changed data, or `data` itself if there is nothing to change. */
export type DataChange = (data: StoredData, context: ChangeContext) => StoredData;
