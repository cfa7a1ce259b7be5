import { useOverlayActions } from '../../components/overlays/overlayStore';
import { useUndoToast } from '../../components/overlays/useUndoToast';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { useAppActions } from '../../store/useAppStore';

/** The commands that a list row and the detail screen share. Each ends in a toast with Undo. */
export function useSubscriptionCommands(subscription: Subscription) {
  const { t } = useLocalization();
  const actions = useAppActions();
  const { showDialog } = useOverlayActions();
  const showUndoToast = useUndoToast();
  const name = useDisplayNames().getName(subscription);

  function deleteSubscription() {
    const undo = actions.deleteSubscription(subscription.id);
    if (undo) {
      showUndoToast(t('detail.deleted', { name }), undo);
    }
  }

  function confirmDeletion() {
    const isCancelled = subscription.state === 'cancelled';
    showDialog({
      title: t('detail.deleteTitle', { name }),
      message: isCancelled ? t('detail.deleteCancelledMessage') : t('detail.deleteMessage'),
      actions: [
        { label: t('common.delete'), variant: 'danger', onPress: deleteSubscription },
        { label: t('detail.keepSubscription'), variant: 'mutedText' },
      ],
    });
  }

  function resumeSubscription() {
    const undo = actions.resumeSubscription(subscription.id);
    if (undo) {
      showUndoToast(t('detail.resumed', { name }), undo);
    }
  }

  return { confirmDeletion, resumeSubscription };
}
