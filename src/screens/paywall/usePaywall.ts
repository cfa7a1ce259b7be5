import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useOverlayActions } from '../../components/overlays/overlayStore';
import { useRunWithoutLocking } from '../../flows/lock/useRunWithoutLocking';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { selectIsPlus } from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { createPurchaseController } from './createPurchaseController';

/** Loads the price, and closes the paywall when Plus becomes active by any means. */
export function usePaywall() {
  const { t } = useLocalization();
  const services = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const runWithoutLocking = useRunWithoutLocking();
  const { setPlus } = useAppActions();
  const { showToast } = useOverlayActions();
  const isPlus = useAppStore(selectIsPlus);
  const [wasPlusAtOpening] = useState(isPlus);
  const [controller] = useState(() =>
    createPurchaseController({ services, runWithoutLocking, grantPlus: () => setPlus(true) }),
  );

  useEffect(() => {
    if (!isPlus) {
      void controller.sendRequest('loadProduct');
    }
  }, [controller, isPlus]);

  const closeWithConfirmation = useEffectEvent(() => {
    const isRestored = controller.store.getState().request === 'restore';
    services.haptics.playLightImpact();
    showToast({ message: t(isRestored ? 'paywall.restored' : 'paywall.purchased') });
    navigation.goBack();
  });

  const shouldClose = isPlus && !wasPlusAtOpening && isFocused;
  useEffect(() => {
    if (shouldClose) {
      closeWithConfirmation();
    }
  }, [shouldClose]);

  return { isPlus, controller };
}
