import { memo } from 'react';

import { MAX_CHARGE_DAY } from '../../domain/subscriptionForm/formSchema';
import { useLocalization } from '../../i18n/localization';
import { createUseStyles } from '../../theme/createUseStyles';
import { MIN_TARGET_SIZE, radius, spacing } from '../../theme/tokens';
import { Card } from '../primitives/Card';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

const DAYS = Array.from({ length: MAX_CHARGE_DAY }, (_, index) => index + 1);
const MAX_COLUMN_COUNT = 7;
const GRID_PADDING = spacing.xs + 2;
const CARD_BORDER_WIDTH = 1;

interface DayCellProps {
  day: number;
  isSelected: boolean;
  onSelect: (day: number) => void;
}

const DayCell = memo(function DayCell({ day, isSelected, onSelect }: DayCellProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      label={t('subscriptionForm.day', { day })}
      aria-checked={isSelected}
      onPress={() => {
        if (!isSelected) {
          onSelect(day);
        }
      }}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <Text variant="gridCell" color={isSelected ? 'onFill' : 'text'}>
        {day}
      </Text>
    </Pressable>
  );
});

interface DayGridProps {
  label: string;
  value: number;
  onChange: (day: number) => void;
}

/** Selects a day of the month. */
export function DayGrid({ label, value, onChange }: DayGridProps) {
  const styles = useStyles();
  return (
    <Card role="radiogroup" aria-label={label} isPadded={false} style={styles.grid}>
      {DAYS.map((day) => (
        <DayCell key={day} day={day} isSelected={day === value} onSelect={onChange} />
      ))}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors, contentWidth }) => {
  const gridWidth = contentWidth - 2 * (GRID_PADDING + CARD_BORDER_WIDTH);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(gridWidth / MIN_TARGET_SIZE));
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', padding: GRID_PADDING },
    cell: {
      // The margin of one point absorbs pixel rounding, which would wrap the last column.
      width: (gridWidth - 1) / columnCount,
      height: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.button,
    },
    selected: { backgroundColor: colors.primaryFill },
  };
});
