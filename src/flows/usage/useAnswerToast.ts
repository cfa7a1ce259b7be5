import { useNavigation } from '@react-navigation/native';

import { useOverlayActions } from '../../components/overlays/overlayStore';
import { calculateMaximumSaving } from '../../domain/suggestions/suggestionLists';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectSubscriptionSuggestions } from '../../store/selectors/suggestionSelectors';
import { useAppStoreApi } from '../../store/useAppStore';

/** Returns a function that confirms saved answers and names the saving that they revealed. */
export function useAnswerToast(): (subscriptionIds: string[]) => void {
  const { t } = useLocalization();
  const { showToast } = useOverlayActions();
  const navigation = useNavigation();
  const store = useAppStoreApi();

  return (subscriptionIds) => {
    const savingYen = calculateMaximumSaving(
      subscriptionIds.flatMap((id) => selectSubscriptionSuggestions(store.getState(), id)),
    );
    if (savingYen === 0) {
      showToast({ message: t('usage.saved') });
      return;
    }
    showToast({
      message: t('usage.canSave', { amount: formatYen(savingYen) }),
      action: {
        label: t('usage.seeSuggestions'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Review' }, { pop: true }),
      },
    });
  };
}
