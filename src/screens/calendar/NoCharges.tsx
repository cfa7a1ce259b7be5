import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Text } from '../../components/primitives/Text';
import type { MonthKey } from '../../domain/dates/dateSchemas';
import { useLocalization } from '../../i18n/localization';

export function EmptyDay() {
  const { t } = useLocalization();
  return (
    <Card>
      <Text color="muted">{t('calendar.emptyDay')}</Text>
    </Card>
  );
}

export function EmptyMonth({ month }: { month: MonthKey }) {
  const navigation = useNavigation();
  const { t, formatDate } = useLocalization();
  return (
    <EmptyState
      title={t('calendar.emptyMonthTitle', { month: formatDate(month, 'month') })}
      message={t('calendar.emptyMonthMessage')}
    >
      <Button
        icon="plus"
        variant="secondary"
        label={t('app.addSubscription')}
        onPress={() => navigation.navigate('AddService')}
      />
    </EmptyState>
  );
}
