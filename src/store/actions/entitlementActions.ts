import { markPriceChangesSeen } from '../../domain/catalog/priceChanges';
import type { StoredData } from '../../domain/data/dataSchema';
import type { ActionContext } from '../actionContext';

function applyEntitlement(data: StoredData, plus: boolean): StoredData {
  if (data.settings.plus === plus) {
    return data;
  }
  // Price changes from before this point must not appear as new notices under Plus.
  return { ...markPriceChangesSeen(data, () => true), settings: { ...data.settings, plus } };
}

export function createEntitlementActions({ writeData }: ActionContext) {
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  /**
   * Call this before querying the store, and pass the answer to the returned function. The answer
   * is discarded if a later query or `setPlus` call has been applied in the meantime.
   */
  function startEntitlementUpdate(): (isPlus: boolean) => boolean {
    lastSequenceNumber += 1;
    const sequenceNumber = lastSequenceNumber;
    return (isPlus) => {
      if (sequenceNumber < appliedSequenceNumber) {
        return false;
      }
      appliedSequenceNumber = sequenceNumber;
      return writeData((data) => applyEntitlement(data, isPlus));
    };
  }

  return {
    startEntitlementUpdate,
    setPlus: (isPlus: boolean): boolean => startEntitlementUpdate()(isPlus),
  };
}
