import type { ReactNode } from 'react';

import { Amount } from '../../components/primitives/Amount';
import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { MonthlyDifference } from '../../components/subscriptions/MonthlyDifference';
import { toMonthKey } from '../../domain/dates/calendar';
import { useLocalization } from '../../i18n/localization';
import { selectMonthlyDifference } from '../../store/selectors/historySelectors';
import { selectToday } from '../../store/selectors/stateSelectors';
import { selectMonthlyTotal } from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';

export function TotalCard({ children }: { children?: ReactNode }) {
  const { t } = useLocalization();
  const totalYen = useAppStore(selectMonthlyTotal);
  const differenceYen = useAppStore(selectMonthlyDifference);
  const month = toMonthKey(useAppStore(selectToday));
  return (
    <Card variant="hero">
      <Text aria-hidden variant="label" color="muted">
        {t('home.monthlyTotal')}
      </Text>
      <Amount label={t('home.monthlyTotal')} amountYen={totalYen} />
      <MonthlyDifference
        month={month}
        differenceYen={differenceYen}
        placeholder={t('home.noPreviousMonth')}
      />
      {children}
    </Card>
  );
}
