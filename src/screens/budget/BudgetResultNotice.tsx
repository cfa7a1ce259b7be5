import { Card } from '../../components/primitives/Card';
import { IconBadge } from '../../components/primitives/IconBadge';
import { ListRow } from '../../components/primitives/ListRow';
import type { BudgetResult } from '../../domain/budget/rebuildBudget';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';

/** Explains a result that has no changes to apply. */
export function BudgetResultNotice({ result }: { result: BudgetResult }) {
  const { t } = useLocalization();
  return result.kind === 'shortfall' ? (
    <Card variant="warning" isPadded={false}>
      <ListRow
        leading={<IconBadge name="alert-outline" tone="warning" />}
        title={t('budget.shortfallTitle')}
        titleVariant="rowLabel"
        subtitle={t('budget.shortfallMessage', { amount: formatYen(result.shortfallYen) })}
      />
    </Card>
  ) : (
    <Card isPadded={false}>
      <ListRow
        leading={<IconBadge name="check" tone="success" />}
        title={t('budget.fitsTitle')}
        titleVariant="rowLabel"
        subtitle={t('budget.fitsMessage')}
      />
    </Card>
  );
}
