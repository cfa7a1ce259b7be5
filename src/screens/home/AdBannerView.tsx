import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../components/primitives/Icon';
import { Pressable } from '../../components/primitives/Pressable';
import { Text } from '../../components/primitives/Text';
import { useLocalization } from '../../i18n/localization';
import type { AdBanner } from '../../services/AdService';
import { createUseStyles } from '../../theme/createUseStyles';
import { useTheme } from '../../theme/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '../../theme/tokens';

/** With large text it uses variants with a low scale limit, so that the list keeps its height. */
export function AdBannerView({ banner: { feature } }: { banner: AdBanner }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  const styles = useStyles();
  const message = t(`ads.messages.${feature}`);

  return (
    <Pressable
      label={`${t('ads.label')}, ${message}, ${t('ads.action')}`}
      onPress={() => navigation.navigate('Paywall', { feature })}
      style={styles.banner}
    >
      <View style={styles.tag}>
        <Text variant="gridCaption" color="muted" style={styles.bold}>
          {t('ads.label')}
        </Text>
      </View>
      <Text
        variant={isStacked ? 'gridCaption' : 'caption'}
        color="secondary"
        style={styles.message}
      >
        {message}
      </Text>
      {isStacked ? (
        <Icon name="chevron-right" color="primary" />
      ) : (
        <Text variant="captionStrong" color="primary">
          {t('ads.action')}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.mutedSoft,
  },
  bold: { fontWeight: '700' },
  message: { flex: 1 },
}));
