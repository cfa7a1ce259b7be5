import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { spacing } from '../../theme/tokens';
import { Amount } from '../primitives/Amount';
import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';

interface TotalChangeCardProps {
  label: string;
  totalYen: number;
  /** Struck through beside `totalYen` when the two differ. */
  previousTotalYen: number;
  children?: ReactNode;
}

export function TotalChangeCard(props: TotalChangeCardProps) {
  const { label, totalYen, previousTotalYen, children } = props;
  const { t } = useLocalization();
  const previousTotal = formatYen(previousTotalYen);
  return (
    <Card variant="hero" style={styles.card}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View style={styles.amounts}>
        <Amount label={label} amountYen={totalYen} />
        {previousTotalYen !== totalYen && (
          <Text
            aria-label={t('review.previousTotal', { amount: previousTotal })}
            variant="lead"
            color="muted"
            style={styles.previousTotal}
          >
            {previousTotal}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: spacing.xs },
  amounts: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  previousTotal: { textDecorationLine: 'line-through' },
});
