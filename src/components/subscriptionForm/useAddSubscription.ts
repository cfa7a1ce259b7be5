import { useNavigation } from '@react-navigation/native';

import { getLocalizedName } from '../../domain/subscriptions/displayNames';
import { MAX_SUBSCRIPTION_COUNT } from '../../domain/subscriptions/subscriptionSchema';
import { formatInteger } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { useAppActions } from '../../store/useAppStore';
import { useOverlayActions } from '../overlays/overlayStore';
import type { SubscriptionFormOptions } from './useSubscriptionForm';

/** The callbacks of a `SubscriptionForm` that adds a subscription and returns to Home. */
export function useAddSubscription(): Pick<SubscriptionFormOptions, 'save' | 'onSaved'> {
  const navigation = useNavigation();
  const { t, language } = useLocalization();
  const { addSubscription } = useAppActions();
  const { showDialog, showToast } = useOverlayActions();

  return {
    save(input) {
      const { status } = addSubscription(input);
      if (status === 'limitReached') {
        showDialog({
          title: t('subscriptionForm.limitTitle'),
          message: t('subscriptionForm.limitMessage', {
            maxCount: formatInteger(MAX_SUBSCRIPTION_COUNT),
          }),
          actions: [{ label: t('common.ok') }],
        });
      }
      return status === 'added';
    },
    onSaved({ product }) {
      const name =
        product.kind === 'manual' ? product.name : getLocalizedName(product.service, language);
      showToast({ message: t('subscriptionForm.added', { name }) });
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    },
  };
}
