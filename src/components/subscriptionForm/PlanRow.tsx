import type { CatalogPlan } from '../../domain/catalog/catalogSchema';
import { getLocalizedName } from '../../domain/subscriptions/displayNames';
import { getMonthlyEquivalent } from '../../domain/subscriptions/totals';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { ListRow } from '../primitives/ListRow';
import { RadioIndicator } from '../primitives/RadioIndicator';
import { Text } from '../primitives/Text';

interface PlanRowProps {
  plan: CatalogPlan;
  isSelected: boolean;
  onSelect: (plan: CatalogPlan) => void;
}

export function PlanRow({ plan, isSelected, onSelect }: PlanRowProps) {
  const { t, language } = useLocalization();
  const name = getLocalizedName(plan, language);
  const price = formatYen(plan.priceYen);
  const monthlyPrice = formatYen(getMonthlyEquivalent(plan));
  const details = [
    ...(plan.seats > 1 ? [t('addPlan.seats', { seatCount: plan.seats })] : []),
    ...(plan.cycle === 'year' ? [t('addPlan.monthlyEquivalent', { price: monthlyPrice })] : []),
  ];
  const spokenPrice = t(`common.pricePerCycle.${plan.cycle}`, { price });

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[name, spokenPrice, ...details].join(', ')}
      leading={<RadioIndicator isSelected={isSelected} />}
      title={name}
      titleVariant="rowLabel"
      subtitle={details.length > 0 ? details.join(' · ') : undefined}
      value={
        <Text variant="caption" color="muted">
          <Text variant="rowTitle">{price}</Text> {t(`common.perCycle.${plan.cycle}`)}
        </Text>
      }
      onPress={() => onSelect(plan)}
    />
  );
}
