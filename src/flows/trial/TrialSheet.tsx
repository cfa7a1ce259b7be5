import { useOverlayActions } from '../../components/overlays/overlayStore';
import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/primitives/Button';
import { IconBadge } from '../../components/primitives/IconBadge';
import { ListGroup } from '../../components/primitives/ListGroup';
import { ListRow } from '../../components/primitives/ListRow';
import { RowAmount } from '../../components/subscriptions/RowAmount';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import { getLocalizedName } from '../../domain/subscriptions/displayNames';
import {
  calculateTotalWithTrial,
  getLastSafeCancelDate,
  isTrial,
  type TrialSubscription,
} from '../../domain/subscriptions/trials';
import { findCheaperStudentPlan } from '../../domain/suggestions/eligiblePlans';
import { formatPrice } from '../../i18n/formatPrice';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { selectRecords, selectStatus, selectToday } from '../../store/selectors/stateSelectors';
import { selectSubscription } from '../../store/selectors/subscriptionSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { useStartCancellation } from '../cancellation/useStartCancellation';
import { useFlowStore } from '../flowStore';
import { useCloseSheetWhen } from '../useCloseSheetWhen';

/** Closes itself once the trial is over, for example when midnight passes while it is open. */
export function TrialSheet({ subscriptionId }: { subscriptionId: string }) {
  const subscription = useAppStore((state) => selectSubscription(state, subscriptionId));
  const trial = subscription && isTrial(subscription) ? subscription : null;

  useCloseSheetWhen(trial === null);

  return trial && <TrialChoice trial={trial} />;
}

function TrialChoice({ trial }: { trial: TrialSubscription }) {
  const { t, language, formatDate } = useLocalization();
  const { haptics } = useServices();
  const { continueTrial } = useAppActions();
  const { showToast } = useOverlayActions();
  const startCancellation = useStartCancellation();
  const closeSheet = useFlowStore((state) => state.closeSheet);
  const name = useDisplayNames().getName(trial);
  const today = useAppStore(selectToday);
  const records = useAppStore(selectRecords);
  const studentPlan = useAppStore((state) =>
    findCheaperStudentPlan(trial, state.catalog, selectStatus(state)),
  );

  const price = formatPrice(trial, t);
  const lastSafeDate = getLastSafeCancelDate(trial.trialEndDate);
  const message =
    lastSafeDate < today
      ? t('trial.cancelNow', { price })
      : t('trial.cancelBy', { price, date: formatDate(lastSafeDate, 'weekdayMonthDay') });

  function continuePaid() {
    if (continueTrial(trial.id)) {
      haptics.playLightImpact();
      closeSheet();
      showToast({ message: t('trial.continued', { name }) });
    }
  }

  return (
    <Sheet
      illustration={<ServiceLogo source={trial} size={64} />}
      title={t('trial.title', { name, date: formatDate(trial.trialEndDate, 'weekdayMonthDay') })}
      message={message}
      onClose={closeSheet}
    >
      <ListGroup>
        <ListRow
          title={t('trial.totalIfContinued')}
          titleVariant="rowLabel"
          titleColor="secondary"
          value={<RowAmount text={formatYen(calculateTotalWithTrial(records, trial, today))} />}
        />
        {studentPlan && (
          <ListRow
            leading={<IconBadge name="school-outline" tone="success" />}
            title={t('trial.studentPlanTitle')}
            titleVariant="rowLabel"
            subtitle={t('trial.studentPlanMessage', {
              plan: getLocalizedName(studentPlan, language),
              price: formatPrice(studentPlan, t),
            })}
          />
        )}
      </ListGroup>
      <Button label={t('trial.continuePaid')} onPress={continuePaid} />
      <Button
        label={t('trial.cancelTrial')}
        variant="secondary"
        icon="open-in-new"
        onPress={() => startCancellation(trial.id)}
      />
    </Sheet>
  );
}
