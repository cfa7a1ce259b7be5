import { useNavigation } from '@react-navigation/native';

import { Section } from '../../components/layout/Section';
import { IconBadge } from '../../components/primitives/IconBadge';
import { ListGroup } from '../../components/primitives/ListGroup';
import { ListRow } from '../../components/primitives/ListRow';
import { Tag } from '../../components/primitives/Tag';
import { Text } from '../../components/primitives/Text';
import { RowAmount } from '../../components/subscriptions/RowAmount';
import type { PriceChange } from '../../domain/catalog/priceChangeSchema';
import { getPriceIncrease, listPlanPriceChanges } from '../../domain/catalog/priceChanges';
import type { Cycle, Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { formatYen, formatYenChange } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectPriceChanges } from '../../store/selectors/priceChangeSelectors';
import { selectIsPlus } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useTheme } from '../../theme/theme';

/** The recorded changes of the plan's official price. Draws nothing if there are none. */
export function PriceHistorySection({ subscription }: { subscription: Subscription }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  const isPlus = useAppStore(selectIsPlus);
  const changes = listPlanPriceChanges(useAppStore(selectPriceChanges), subscription.planId);
  if (changes.length === 0) {
    return null;
  }

  return (
    <Section title={t('priceChanges.historyTitle')}>
      <ListGroup>
        {changes.map((change, index) => (
          <PriceChangeRow key={index} change={change} cycle={subscription.cycle} />
        ))}
        {!isPlus && (
          <ListRow
            leading={!isStacked && <IconBadge name="bell-ring-outline" />}
            title={t('priceChanges.offerTitle')}
            titleVariant="rowLabel"
            subtitle={t('priceChanges.offerMessage')}
            value={<Tag label={t('common.plus')} />}
            accessibilityLabel={`${t('priceChanges.offerTitle')}, ${t('priceChanges.offerMessage')}, ${t('common.plus')}`}
            onPress={() => navigation.navigate('Paywall', { feature: 'priceAlerts' })}
          />
        )}
      </ListGroup>
      {subscription.priceYen !== subscription.catalogPriceYen && (
        <Text variant="detail" color="muted">
          {t('priceChanges.customPriceNote')}
        </Text>
      )}
    </Section>
  );
}

function PriceChangeRow({ change, cycle }: { change: PriceChange; cycle: Cycle }) {
  const { t, formatDate } = useLocalization();
  const { isStacked } = useTheme();
  const increaseYen = getPriceIncrease(change);
  const isRise = increaseYen > 0;
  const tone = isRise ? 'danger' : 'success';

  return (
    <ListRow
      leading={
        !isStacked && <IconBadge name={isRise ? 'trending-up' : 'trending-down'} tone={tone} />
      }
      title={`${formatYen(change.oldYen)} → ${formatYen(change.newYen)}`}
      titleVariant="rowLabel"
      subtitle={formatDate(change.effective, 'yearMonthDay')}
      value={
        <RowAmount
          text={formatYenChange(increaseYen)}
          caption={t(`common.perCycle.${cycle}`)}
          color={tone}
        />
      }
    />
  );
}
