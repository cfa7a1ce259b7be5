import { formatYenChange } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { RowAmount } from '../subscriptions/RowAmount';

export function SavingAmount({ savingYenMonthly }: { savingYenMonthly: number }) {
  const { t } = useLocalization();
  return (
    <RowAmount
      text={formatYenChange(-savingYenMonthly)}
      caption={t('common.perCycle.month')}
      color="success"
    />
  );
}
