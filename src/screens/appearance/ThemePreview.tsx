import { useMemo } from 'react';
import { View } from 'react-native';

import { AppMark } from '../../components/primitives/AppMark';
import { Card } from '../../components/primitives/Card';
import { Icon } from '../../components/primitives/Icon';
import { ProgressBar } from '../../components/primitives/ProgressBar';
import { Text } from '../../components/primitives/Text';
import type { AccentColor } from '../../domain/settings/settingsSchema';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectToday } from '../../store/selectors/stateSelectors';
import { selectMonthlyTotal } from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';
import { createUseStyles } from '../../theme/createUseStyles';
import { createTheme, ThemeContext, useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

const DECORATIVE_BAR_FRACTION = 0.65;

interface ThemePreviewProps {
  accentColor: AccentColor;
  iconName: AccentColor;
}

/** A picture of Home in `accentColor`. As a picture, it keeps the default text size. */
export function ThemePreview({ accentColor, iconName }: ThemePreviewProps) {
  const { t } = useLocalization();
  const theme = useTheme();
  const previewTheme = useMemo(
    () => createTheme({ ...theme, accentColor, fontScale: 1 }),
    [theme, accentColor],
  );
  const label = t('appearance.preview', { name: t(`appearance.names.${accentColor}`) });

  return (
    <View accessible role="img" aria-label={label}>
      <ThemeContext value={previewTheme}>
        <MiniatureHome iconName={iconName} />
      </ThemeContext>
    </View>
  );
}

function MiniatureHome({ iconName }: { iconName: AccentColor }) {
  const { t, formatDate } = useLocalization();
  const styles = useStyles();
  const today = useAppStore(selectToday);
  const totalYen = useAppStore(selectMonthlyTotal);

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.circle} />
      <View style={styles.header}>
        <Text variant="title">{formatDate(today, 'month')}</Text>
        <AppMark size={32} accentColor={iconName} />
      </View>
      <Card variant="hero" style={styles.total}>
        <Text variant="label" color="primary">
          {t('home.monthlyTotal')}
        </Text>
        <Text variant="screenTitle">{formatYen(totalYen)}</Text>
        <ProgressBar fraction={DECORATIVE_BAR_FRACTION} />
      </Card>
      <View style={styles.tabBar}>
        <View style={styles.selectedTab}>
          <Icon name="home-variant" color="primary" />
        </View>
        <Icon name="lightbulb-on-outline" color="muted" />
        <View style={styles.addButton}>
          <Icon name="plus" color="onFill" />
        </View>
        <Icon name="chart-box-outline" color="muted" />
        <Icon name="cog-outline" color="muted" />
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  frame: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderColor: colors.track,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    bottom: -40,
    left: -70,
    width: 170,
    height: 170,
    borderRadius: radius.pill,
    backgroundColor: colors.bottomCircle,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  total: { gap: spacing.xs },
  tabBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    padding: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTab: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
  addButton: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryFill,
    boxShadow: `0 4px 10px ${colors.primaryGlow}`,
  },
}));
