import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';

import { useLocalization } from '../../i18n/localization';
import { useOverlayActions } from './overlayStore';

/**
 * Asks for confirmation before the screen is left while `isDirty`. `isSavedRef` skips the
 * question for a screen that saves and leaves before its next render.
 */
export function useDiscardGuard(isDirty: boolean, isSavedRef?: RefObject<boolean>): void {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { showDialog } = useOverlayActions();

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSavedRef?.current) {
      leaveScreen();
      return;
    }
    showDialog({
      title: t('subscriptionForm.discardTitle'),
      message: t('subscriptionForm.discardMessage'),
      actions: [
        { label: t('subscriptionForm.keepEditing') },
        { label: t('subscriptionForm.discard'), variant: 'dangerText', onPress: leaveScreen },
      ],
    });
  });
}
