import { View } from 'react-native';

import { Icon, type IconName } from '../components/primitives/Icon';
import { Pressable } from '../components/primitives/Pressable';
import { Text } from '../components/primitives/Text';
import { useLocalization } from '../i18n/localization';
import { createUseStyles } from '../theme/createUseStyles';
import { radius, spacing } from '../theme/tokens';
import type { TabName } from './routes';

const MAX_BADGE_COUNT = 99;

const ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Review: { selected: 'lightbulb-on', unselected: 'lightbulb-on-outline' },
  History: { selected: 'chart-box', unselected: 'chart-box-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

interface TabBarItemProps {
  name: TabName;
  isSelected: boolean;
  /** Shown as a badge when above 0. */
  suggestionCount: number;
  onPress: () => void;
}

export function TabBarItem({ name, isSelected, suggestionCount, onPress }: TabBarItemProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const title = t(`app.tabs.${name}`);
  const color = isSelected ? 'primary' : 'muted';
  const hasBadge = suggestionCount > 0;

  return (
    <Pressable
      role="tab"
      label={hasBadge ? t('app.tabWithSuggestions', { tab: title, count: suggestionCount }) : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={ICONS[name][isSelected ? 'selected' : 'unselected']} size={22} color={color} />
        {hasBadge && (
          <View style={styles.badge}>
            <Text variant="tabLabel" color="onFill" style={styles.bold}>
              {suggestionCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : suggestionCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="tabLabel" color={color} style={isSelected && styles.bold}>
        {title}
      </Text>
    </Pressable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  item: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    width: 46,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primarySoft },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerFill,
  },
  bold: { fontWeight: '700' },
}));
