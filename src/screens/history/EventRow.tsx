import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo } from 'react';

import { ListGroupItem } from '../../components/primitives/ListGroupItem';
import { ListRow } from '../../components/primitives/ListRow';
import { RowAmount } from '../../components/subscriptions/RowAmount';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import { toIsoDate } from '../../domain/dates/calendar';
import type { Timestamp } from '../../domain/dates/dateSchemas';
import type { ReviewEvent } from '../../domain/history/historySchema';
import { getEventSaving } from '../../domain/history/reviewEvents';
import { formatYen, formatYenChange } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectSubscription } from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';
import type { TextColor } from '../../theme/palettes';

interface EventEffect {
  color: TextColor;
  caption: string;
  accessibilityLabel: string;
}

function describeEffect(event: ReviewEvent, t: TFunction): EventEffect {
  if (event.resumedAt !== null) {
    return {
      color: 'muted',
      caption: t('history.events.notCounted'),
      accessibilityLabel: t('history.events.endedSaving'),
    };
  }
  const amount = formatYen(Math.abs(getEventSaving(event)));
  const caption = t('common.perCycle.month');
  return event.type === 'trialContinue'
    ? { color: 'warning', caption, accessibilityLabel: t('history.events.cost', { amount }) }
    : { color: 'success', caption, accessibilityLabel: t('history.events.saving', { amount }) };
}

interface EventRowProps {
  event: ReviewEvent;
  isFirst: boolean;
  isLast: boolean;
}

export const EventRow = memo(function EventRow({ event, isFirst, isLast }: EventRowProps) {
  const navigation = useNavigation();
  const { t, formatDate } = useLocalization();
  const { getName } = useDisplayNames();
  const { subscriptionId, resumedAt } = event;
  const subscription = useAppStore((state) => selectSubscription(state, subscriptionId));

  const formatDay = (timestamp: Timestamp) => formatDate(toIsoDate(timestamp), 'monthDay');
  const name = getName(subscription ?? event);
  const details = [
    formatDay(event.at),
    t(`history.events.type.${event.type}`),
    ...(resumedAt === null ? [] : [t('history.events.resumed', { date: formatDay(resumedAt) })]),
    ...(subscription === null ? [t('history.events.deleted')] : []),
  ];
  const { color, caption, accessibilityLabel } = describeEffect(event, t);
  const savingYen = getEventSaving(event);
  const amountText = savingYen === 0 ? formatYen(0) : formatYenChange(-savingYen);
  const openDetail = () => navigation.navigate('SubscriptionDetail', { subscriptionId });

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<ServiceLogo source={subscription ?? event} size={40} />}
        title={name}
        subtitle={details.join(' · ')}
        value={<RowAmount text={amountText} caption={caption} color={color} />}
        accessibilityLabel={[name, ...details, accessibilityLabel].join(', ')}
        onPress={subscription === null ? undefined : openDetail}
      />
    </ListGroupItem>
  );
});
