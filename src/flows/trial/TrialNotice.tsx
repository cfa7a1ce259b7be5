import { NoticeCard } from '../../components/primitives/NoticeCard';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import { countDaysBetween } from '../../domain/dates/calendar';
import type { TrialSubscription } from '../../domain/subscriptions/trials';
import { formatDayCount } from '../../i18n/formatDayCount';
import { formatPrice } from '../../i18n/formatPrice';
import { useLocalization } from '../../i18n/localization';
import { selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useFlowStore } from '../flowStore';

/** The card that opens the trial sheet. */
export function TrialNotice({ trial }: { trial: TrialSubscription }) {
  const { t } = useLocalization();
  const { getName } = useDisplayNames();
  const today = useAppStore(selectToday);
  const openSheet = useFlowStore((state) => state.openSheet);
  const when = formatDayCount(countDaysBetween(today, trial.trialEndDate), t);

  return (
    <NoticeCard
      isUrgent
      leading={<ServiceLogo source={trial} size={36} />}
      title={t('home.notices.trialTitle', { when })}
      message={t('home.notices.trialMessage', {
        name: getName(trial),
        price: formatPrice(trial, t),
      })}
      actionLabel={t('home.notices.decide')}
      onPress={() => openSheet({ kind: 'trial', subscriptionId: trial.id })}
    />
  );
}
