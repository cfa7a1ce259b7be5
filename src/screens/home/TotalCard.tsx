import type { ReactNode } from 'react';

import { Amount } from '../../components/primitives/Amount';
import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { useLocalization } from '../../i18n/localization';
import { selectMonthlyTotal } from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';
import { MonthlyDifference } from './MonthlyDifference';

export function TotalCard({ children }: { children?: ReactNode }) {
  const { t } = useLocalization();
  const totalYen = useAppStore(selectMonthlyTotal);
  return (
    <Card variant="hero">
      <Text aria-hidden variant="label" color="muted">
        {t('home.monthlyTotal')}
      </Text>
      <Amount label={t('home.monthlyTotal')} amountYen={totalYen} />
      <MonthlyDifference />
      {children}
    </Card>
  );
}
