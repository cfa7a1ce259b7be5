import { IconBadge } from '../../../components/primitives/IconBadge';
import { NoticeCard } from '../../../components/primitives/NoticeCard';
import { ServiceLogo } from '../../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../../components/subscriptions/useDisplayNames';
import { countDaysBetween } from '../../../domain/dates/calendar';
import { useFlowStore } from '../../../flows/flowStore';
import { formatDayCount } from '../../../i18n/formatDayCount';
import { formatYen } from '../../../i18n/formatters';
import { useLocalization } from '../../../i18n/localization';
import { selectToday } from '../../../store/selectors/stateSelectors';
import { selectDueQuestions } from '../../../store/selectors/usageSelectors';
import { useAppStore } from '../../../store/useAppStore';

/** One card for all due questions. */
export function UsageQuestionNotice() {
  const { t } = useLocalization();
  const { getName } = useDisplayNames();
  const today = useAppStore(selectToday);
  const subscriptions = useAppStore(selectDueQuestions);
  const openSheet = useFlowStore((state) => state.openSheet);
  const [first] = subscriptions;

  if (!first) {
    return null;
  }
  const actionProps = {
    actionLabel: t('home.notices.answer'),
    onPress: () => openSheet({ kind: 'usage', subscriptionIds: subscriptions.map(({ id }) => id) }),
  };

  if (subscriptions.length > 1) {
    return (
      <NoticeCard
        {...actionProps}
        leading={<IconBadge name="message-question-outline" />}
        title={t('home.notices.questionsTitle', { subscriptionCount: subscriptions.length })}
        message={t('home.notices.questionsMessage')}
      />
    );
  }
  return (
    <NoticeCard
      {...actionProps}
      leading={<ServiceLogo source={first} size={36} />}
      title={t('home.notices.questionTitle', { name: getName(first) })}
      message={t('home.notices.questionMessage', {
        price: formatYen(first.priceYen),
        when: formatDayCount(countDaysBetween(today, first.nextChargeDate ?? today), t),
      })}
    />
  );
}
