import { memo } from 'react';
import { View } from 'react-native';

import { Pressable } from '../../components/primitives/Pressable';
import { Text } from '../../components/primitives/Text';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { type Charge, sumCharges } from '../../domain/calendar/monthCharges';
import { getDayOfMonth } from '../../domain/dates/calendar';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { createUseStyles } from '../../theme/createUseStyles';
import { radius, spacing } from '../../theme/tokens';

const LOGO_SIZE = 22;
const PAIRED_LOGO_SIZE = 17;
const MAX_LOGO_COUNT = 2;
const MAX_OVERFLOW_COUNT = 9;

/** One or two logos. With more charges, the first logo and the count of the others. */
function ChargeLogos({ charges }: { charges: Charge[] }) {
  const styles = useStyles();
  const logoCount = charges.length > MAX_LOGO_COUNT ? 1 : charges.length;
  const overflowCount = charges.length - logoCount;
  const size = charges.length === 1 ? LOGO_SIZE : PAIRED_LOGO_SIZE;
  return (
    <View style={styles.logos}>
      {charges.slice(0, logoCount).map(({ record }) => (
        <ServiceLogo key={record.id} source={record} size={size} />
      ))}
      {overflowCount > 0 && (
        <Text variant="gridCaption" color="secondary">
          {overflowCount > MAX_OVERFLOW_COUNT ? `${MAX_OVERFLOW_COUNT}+` : `+${overflowCount}`}
        </Text>
      )}
    </View>
  );
}

interface DayCellProps {
  date: IsoDate;
  today: IsoDate;
  /** Undefined on a day without charges. */
  charges: Charge[] | undefined;
  isSelected: boolean;
  onPress: (date: IsoDate) => void;
}

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { date, today, charges, isSelected, onPress } = props;
  const { t, formatDate } = useLocalization();
  const styles = useStyles();
  const isToday = date === today;
  const dayColor = date < today ? 'muted' : 'text';
  const label = [
    formatDate(date, 'weekdayMonthDay'),
    ...(isToday ? [t('common.today')] : []),
    ...(charges
      ? [t('calendar.chargeCount', { count: charges.length }), formatYen(sumCharges(charges))]
      : [t('calendar.noCharges')]),
  ].join(', ');

  return (
    <Pressable
      label={label}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={styles.target}
    >
      <View style={[styles.cell, isSelected && styles.selected]}>
        <View style={[styles.day, isToday && styles.today]}>
          <Text variant="gridCell" color={isToday ? 'onFill' : dayColor}>
            {getDayOfMonth(date)}
          </Text>
        </View>
        {charges && <ChargeLogos charges={charges} />}
      </View>
    </Pressable>
  );
});

const useStyles = createUseStyles(({ colors, typography }) => ({
  target: { padding: 2 },
  cell: {
    height: typography.gridCell.lineHeight + LOGO_SIZE + spacing.md,
    alignItems: 'center',
    paddingTop: spacing.xs,
    gap: 1,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  day: { paddingHorizontal: spacing.xs + 1, borderRadius: radius.pill },
  today: { backgroundColor: colors.primaryFill },
  logos: { height: LOGO_SIZE, flexDirection: 'row', alignItems: 'center', gap: 1 },
}));
