import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '../../components/layout/Section';
import { Card } from '../../components/primitives/Card';
import { Icon } from '../../components/primitives/Icon';
import { Pressable } from '../../components/primitives/Pressable';
import { Text } from '../../components/primitives/Text';
import { type AccentColor, accentColorSchema } from '../../domain/settings/settingsSchema';
import { useLocalization } from '../../i18n/localization';
import { createUseStyles } from '../../theme/createUseStyles';
import { useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

export const OPTION_SIZE = 44;
const BADGE_SIZE = 22;

interface AccentPickerProps {
  kind: 'color' | 'icon';
  value: AccentColor;
  onChange: (value: AccentColor) => void;
  /** Draws an option at `OPTION_SIZE`. */
  renderOption: (option: AccentColor) => ReactNode;
  /** Marks every option but `value` as needing Plus. */
  isLocked?: boolean;
}

export function AccentPicker({ kind, value, onChange, renderOption, isLocked }: AccentPickerProps) {
  const { t } = useLocalization();
  const { isStacked } = useTheme();
  const styles = useStyles();
  const title = t(`appearance.${kind}.title`);

  const options = accentColorSchema.options.map((option) => {
    const isSelected = option === value;
    const name = t(`appearance.names.${option}`);
    const label = t(`appearance.${kind}.option`, { name });
    return (
      <Pressable
        key={option}
        role="radio"
        label={isLocked && !isSelected ? `${label}, ${t('common.plus')}` : label}
        aria-checked={isSelected}
        onPress={() => onChange(option)}
        style={styles.option}
      >
        <View>
          {renderOption(option)}
          {isSelected && (
            <View style={[styles.badge, styles.selectedBadge]}>
              <Icon name="check-bold" size={12} color="primary" />
            </View>
          )}
          {isLocked && !isSelected && (
            <View style={styles.badge}>
              <Icon name="lock" size={12} color="muted" />
            </View>
          )}
        </View>
        <Text
          variant={isStacked ? 'gridCell' : 'gridCaption'}
          color={isSelected ? 'text' : 'muted'}
          style={isSelected && styles.selectedName}
        >
          {name}
        </Text>
      </Pressable>
    );
  });

  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title} style={styles.options}>
        {options}
      </Card>
    </Section>
  );
}

const useStyles = createUseStyles(({ colors, isStacked }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  option: {
    width: isStacked ? '33%' : '20%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedBadge: { borderWidth: 2, borderColor: colors.primary },
  selectedName: { fontWeight: '700' },
}));
