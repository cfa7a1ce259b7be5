import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ListGroupItem } from '../../components/primitives/ListGroupItem';
import { ListRow } from '../../components/primitives/ListRow';
import { RowAmount } from '../../components/subscriptions/RowAmount';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import type { Charge } from '../../domain/calendar/monthCharges';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';

interface ChargeRowProps {
  charge: Charge;
  isFirst: boolean;
  isLast: boolean;
}

export const ChargeRow = memo(function ChargeRow({ charge, isFirst, isLast }: ChargeRowProps) {
  const { record, date, isFirstAfterTrial } = charge;
  const navigation = useNavigation();
  const { t, formatDate } = useLocalization();
  const { getName, getPlanName } = useDisplayNames();
  const name = getName(record);
  const details = [
    formatDate(date, 'weekdayMonthDay'),
    isFirstAfterTrial ? t('calendar.afterTrial') : getPlanName(record),
  ].filter((detail) => detail !== null);
  const amountText = formatYen(record.priceYen);
  const caption = t(isFirstAfterTrial ? 'calendar.firstCharge' : `calendar.cycle.${record.cycle}`);

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<ServiceLogo source={record} size={40} />}
        title={name}
        subtitle={details.join(' · ')}
        value={<RowAmount text={amountText} caption={caption} />}
        accessibilityLabel={[name, ...details, amountText, caption].join(', ')}
        onPress={() => navigation.navigate('SubscriptionDetail', { subscriptionId: record.id })}
      />
    </ListGroupItem>
  );
});
