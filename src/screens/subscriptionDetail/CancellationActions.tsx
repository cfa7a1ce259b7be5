import { Button } from '../../components/primitives/Button';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useStartCancellation } from '../../flows/cancellation/useStartCancellation';
import { useFlowStore } from '../../flows/flowStore';
import { useSubscriptionCommands } from '../../flows/subscription/useSubscriptionCommands';
import { useLocalization } from '../../i18n/localization';

export function CancellationActions({ subscription }: { subscription: Subscription }) {
  const { t } = useLocalization();
  const startCancellation = useStartCancellation();
  const openSheet = useFlowStore((state) => state.openSheet);
  const { resumeSubscription } = useSubscriptionCommands(subscription);
  const { id, state, cancelDate } = subscription;

  return (
    <>
      {state !== 'cancelled' && (
        <>
          <Button
            label={t('detail.openCancellationPage')}
            icon="open-in-new"
            onPress={() => startCancellation(id)}
          />
          <Button
            label={cancelDate === null ? t('detail.markCancelled') : t('detail.changeCancelDate')}
            variant="secondary"
            onPress={() => openSheet({ kind: 'markCancelled', subscriptionId: id })}
          />
        </>
      )}
      {cancelDate !== null && (
        <Button
          label={t('detail.resume')}
          variant="secondary"
          icon="restore"
          onPress={resumeSubscription}
        />
      )}
    </>
  );
}
