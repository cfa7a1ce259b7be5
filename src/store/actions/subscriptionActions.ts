import { v4 as createUuid } from 'uuid';

import {
  continueTrial,
  deleteSubscription,
  insertSubscription,
  recordUsageAnswer,
} from '../../domain/data/subscriptionChanges';
import { updateRecord } from '../../domain/data/tableUpdates';
import type { SubscriptionInput } from '../../domain/subscriptions/subscriptionInput';
import {
  createSubscriptionRecord,
  editSubscriptionRecord,
} from '../../domain/subscriptions/subscriptionRecords';
import { MAX_SUBSCRIPTION_COUNT } from '../../domain/subscriptions/subscriptionSchema';
import type { UsageFrequency } from '../../domain/usage/usageSchema';
import type { ActionContext, Undo } from '../actionContext';

type AddResult =
  { status: 'added'; subscriptionId: string } | { status: 'limitReached' | 'writeFailed' };

export function createSubscriptionActions({
  getState,
  writeData,
  writeUndoableData,
}: ActionContext) {
  return {
    addSubscription: (input: SubscriptionInput): AddResult => {
      if (getState().data.subscriptions.length >= MAX_SUBSCRIPTION_COUNT) {
        return { status: 'limitReached' };
      }
      const subscriptionId = createUuid();
      const isSaved = writeData((data, context) =>
        insertSubscription(data, createSubscriptionRecord(input, subscriptionId, context)),
      );
      return isSaved ? { status: 'added', subscriptionId } : { status: 'writeFailed' };
    },

    editSubscription: (subscriptionId: string, input: SubscriptionInput): boolean =>
      writeData((data, context) =>
        updateRecord(data, subscriptionId, (record) =>
          editSubscriptionRecord(record, input, context),
        ),
      ),

    deleteSubscription: (subscriptionId: string): Undo | null =>
      writeUndoableData((data) => deleteSubscription(data, subscriptionId)),

    setKeep: (subscriptionId: string, keep: boolean): boolean =>
      writeData((data) => updateRecord(data, subscriptionId, (record) => ({ ...record, keep }))),

    setNote: (subscriptionId: string, note: string): boolean =>
      writeData((data) => updateRecord(data, subscriptionId, (record) => ({ ...record, note }))),

    answerUsage: (subscriptionId: string, answer: UsageFrequency): boolean =>
      writeData((data, context) => recordUsageAnswer(data, { subscriptionId, answer }, context)),

    continueTrial: (subscriptionId: string): boolean =>
      writeData((data, context) => continueTrial(data, subscriptionId, context)),
  };
}
