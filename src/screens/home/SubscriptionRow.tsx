import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Text } from '../../components/primitives/Text';
import { RowAmount } from '../../components/subscriptions/RowAmount';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useSubscriptionCommands } from '../../flows/subscription/useSubscriptionCommands';
import { formatPrice } from '../../i18n/formatPrice';
import { useLocalization } from '../../i18n/localization';
import { selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { describeRowAmount, describeRowDate } from './describeSubscriptionRow';
import { type SwipeAction, SwipeableRow } from './SwipeableRow';

function useSwipeActions(subscription: Subscription): SwipeAction[] {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { confirmDeletion, resumeSubscription } = useSubscriptionCommands(subscription);
  const editSubscription = () =>
    navigation.navigate('EditSubscription', { subscriptionId: subscription.id });

  return [
    subscription.cancelDate === null
      ? {
          name: 'edit',
          label: t('common.edit'),
          icon: 'pencil-outline',
          onSelect: editSubscription,
        }
      : {
          name: 'resume',
          label: t('detail.resume'),
          icon: 'restore',
          onSelect: resumeSubscription,
        },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: confirmDeletion,
    },
  ];
}

export const SubscriptionRow = memo(function SubscriptionRow({
  subscription,
}: {
  subscription: Subscription;
}) {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const today = useAppStore(selectToday);
  const { getName, getPlanName } = useDisplayNames();
  const swipeActions = useSwipeActions(subscription);

  const name = getName(subscription);
  const planName = getPlanName(subscription) ?? t(`common.category.${subscription.category}`);
  const plan =
    subscription.cycle === 'year' ? `${planName} · ${formatPrice(subscription, t)}` : planName;
  const date = describeRowDate(subscription, today, localization);
  const amount = describeRowAmount(subscription, today, localization);
  const spokenDate = date.isChargeDate ? t('home.row.nextCharge', { date: date.text }) : date.text;

  return (
    <SwipeableRow
      actions={swipeActions}
      leading={<ServiceLogo source={subscription} />}
      title={name}
      subtitle={
        <>
          {`${plan} · `}
          <Text variant={date.color ? 'detailStrong' : 'detail'} color={date.color ?? 'muted'}>
            {date.text}
          </Text>
        </>
      }
      value={<RowAmount {...amount} />}
      accessibilityLabel={`${name}, ${amount.text} ${amount.caption}, ${plan}, ${spokenDate}`}
      onPress={() => navigation.navigate('SubscriptionDetail', { subscriptionId: subscription.id })}
    />
  );
});
