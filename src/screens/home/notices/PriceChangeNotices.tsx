import { useNavigation } from '@react-navigation/native';

import { NoticeCard } from '../../../components/primitives/NoticeCard';
import { ServiceLogo } from '../../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../../components/subscriptions/useDisplayNames';
import { getPriceIncrease } from '../../../domain/catalog/priceChanges';
import { formatPrice } from '../../../i18n/formatPrice';
import { formatYen } from '../../../i18n/formatters';
import { useLocalization } from '../../../i18n/localization';
import { selectPriceAlerts } from '../../../store/selectors/priceChangeSelectors';
import { useAppActions, useAppStore } from '../../../store/useAppStore';

/** Further changes appear as these are dismissed. */
const MAX_NOTICE_COUNT = 2;

export function PriceChangeNotices() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { getName } = useDisplayNames();
  const { dismissPriceChange } = useAppActions();
  const alerts = useAppStore(selectPriceAlerts);

  return alerts.slice(0, MAX_NOTICE_COUNT).map(({ record, change }, index) => {
    const increaseYen = getPriceIncrease(change);
    return (
      <NoticeCard
        key={index}
        leading={<ServiceLogo source={record} size={36} />}
        title={t(increaseYen > 0 ? 'priceChanges.riseTitle' : 'priceChanges.fallTitle', {
          name: getName(record),
          amount: formatYen(Math.abs(increaseYen)),
        })}
        message={t('priceChanges.noticeMessage', {
          oldPrice: formatYen(change.oldYen),
          newPrice: formatPrice({ priceYen: change.newYen, cycle: record.cycle }, t),
        })}
        onPress={() => navigation.navigate('SubscriptionDetail', { subscriptionId: record.id })}
        onDismiss={() => dismissPriceChange(change)}
      />
    );
  });
}
