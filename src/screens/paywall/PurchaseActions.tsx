import { useStore } from 'zustand';

import { Button } from '../../components/primitives/Button';
import { useLocalization } from '../../i18n/localization';
import type { PurchaseController } from './createPurchaseController';
import { PurchaseMessage } from './PurchaseMessage';

interface PurchaseActionsProps {
  controller: PurchaseController;
  onClose: () => void;
}

export function PurchaseActions({ controller, onClose }: PurchaseActionsProps) {
  const { t } = useLocalization();
  const { store, sendRequest } = controller;
  const { displayPrice, request, status } = useStore(store);
  const isWaiting = status === 'waiting';

  function getMainAction(): { label: string; onPress: () => void } {
    const repeatRequest = () => void sendRequest(request);
    if (isWaiting) {
      return { label: t(`paywall.waiting.${request}`), onPress: repeatRequest };
    }
    if (status === 'timedOut') {
      return { label: t('common.retry'), onPress: repeatRequest };
    }
    if (status === 'pending') {
      return { label: t('common.ok'), onPress: onClose };
    }
    if (displayPrice === null) {
      return { label: t('common.retry'), onPress: () => void sendRequest('loadProduct') };
    }
    return {
      label: t('paywall.buy', { price: displayPrice }),
      onPress: () => void sendRequest('buy'),
    };
  }

  return (
    <>
      {!isWaiting && status !== 'idle' && <PurchaseMessage notice={status} />}
      <Button {...getMainAction()} isBusy={isWaiting} />
      <Button
        label={t('paywall.restore')}
        variant="text"
        isDisabled={isWaiting}
        onPress={() => void sendRequest('restore')}
      />
    </>
  );
}
