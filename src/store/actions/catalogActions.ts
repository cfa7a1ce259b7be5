import type { CatalogFile } from '../../domain/catalog/catalogSchema';
import { indexCatalog } from '../../domain/catalog/indexCatalog';
import type { PriceChange } from '../../domain/catalog/priceChangeSchema';
import { applyCatalogPrices, markPriceChangesSeen } from '../../domain/catalog/priceChanges';
import { toIsoDate } from '../../domain/dates/calendar';
import type { ActionContext } from '../actionContext';
import { saveText } from '../persistence';

export function createCatalogActions(context: ActionContext) {
  const { getState, setState, storage, clock, writeData, writeDataSilently } = context;

  return {
    /** Records today's check. Returns false if today already has one or it could not be saved. */
    startCatalogCheck: (): boolean => {
      const { lastCatalogCheckAt } = getState().data;
      // Dates are compared for equality, so that a check dated in the future blocks nothing.
      const isCheckedToday =
        lastCatalogCheckAt !== null && toIsoDate(lastCatalogCheckAt) === toIsoDate(clock.getNow());
      return (
        !isCheckedToday &&
        writeDataSilently((data, { now }) => ({ ...data, lastCatalogCheckAt: now }))
      );
    },

    /** Uses `file` from now on, if it is newer than the current catalog and could be saved. */
    installCatalog: (file: CatalogFile): void => {
      const isNewer = file.catalogVersion > getState().catalog.catalogVersion;
      if (isNewer && saveText(storage, 'catalog', JSON.stringify(file))) {
        setState({ catalog: indexCatalog(file) });
      }
    },

    updateCatalogPrices: (): void => {
      writeDataSilently((data, { today }) => applyCatalogPrices(data, getState().catalog, today));
    },

    dismissPriceChange: (change: PriceChange): boolean =>
      writeData((data) => markPriceChangesSeen(data, (other) => other === change)),
  };
}
