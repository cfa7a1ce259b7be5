import { getDisplayName, getPlanDisplayName } from '../../domain/subscriptions/displayNames';
import type { SubscriptionRecord } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { selectCatalog } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';

/** Binds the display-name functions to the current catalog and language. */
export function useDisplayNames() {
  const { language } = useLocalization();
  const catalog = useAppStore(selectCatalog);
  return {
    getName: (row: Parameters<typeof getDisplayName>[0]) => getDisplayName(row, catalog, language),
    getPlanName: (record: SubscriptionRecord) => getPlanDisplayName(record, catalog, language),
  };
}
