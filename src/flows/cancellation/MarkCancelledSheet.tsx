import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/primitives/Button';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import { useLocalization } from '../../i18n/localization';
import { selectSubscription } from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useFlowStore } from '../flowStore';
import { useCloseSheetWhen } from '../useCloseSheetWhen';
import { CancelDateForm } from './CancelDateForm';
import { useStartCancellation } from './useStartCancellation';

/** The `markCancelled` flow sheet. It renders nothing while another kind of sheet is open. */
export function MarkCancelledSheet() {
  const { t } = useLocalization();
  const { getName } = useDisplayNames();
  const startCancellation = useStartCancellation();
  const sheet = useFlowStore((state) => state.sheet);
  const closeSheet = useFlowStore((state) => state.closeSheet);
  const subscription = useAppStore((state) =>
    sheet?.kind === 'markCancelled' ? selectSubscription(state, sheet.subscriptionId) : null,
  );
  useCloseSheetWhen(sheet?.kind === 'markCancelled' && subscription === null);

  if (subscription === null) {
    return null;
  }

  return (
    <Sheet
      illustration={<ServiceLogo source={subscription} size={56} />}
      title={t('cancellation.mark.title', { name: getName(subscription) })}
      message={t('cancellation.mark.message')}
      onClose={closeSheet}
    >
      <CancelDateForm
        subscription={subscription}
        submitLabel={t('cancellation.markCancelled')}
        onSaved={closeSheet}
      />
      <Button
        label={t('cancellation.openPage')}
        variant="text"
        icon="open-in-new"
        onPress={() => startCancellation(subscription.id)}
      />
    </Sheet>
  );
}
