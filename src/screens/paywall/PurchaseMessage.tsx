import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { useLocalization } from '../../i18n/localization';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import type { PurchaseNotice } from './createPurchaseController';

/** With large text the message scrolls beyond this share of the window's height. */
const MAX_HEIGHT_RATIO = 0.3;

const NOTICE_STYLES: Record<PurchaseNotice, { icon: IconName; tone: Tone }> = {
  timedOut: { icon: 'timer-sand', tone: 'warning' },
  unreachable: { icon: 'wifi-off', tone: 'warning' },
  purchaseFailed: { icon: 'alert-circle-outline', tone: 'danger' },
  pending: { icon: 'clock-outline', tone: 'primary' },
  nothingToRestore: { icon: 'information-outline', tone: 'primary' },
  restoreFailed: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function PurchaseMessage({ notice }: { notice: PurchaseNotice }) {
  const { t } = useLocalization();
  const { colors, isStacked } = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { icon, tone } = NOTICE_STYLES[notice];
  const title = t(`paywall.notices.${notice}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.container, { maxHeight, backgroundColor: colors[`${tone}Soft`] }]}
    >
      <View accessible role="alert" style={styles.message}>
        {!isStacked && <Icon name={icon} color={tone} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
          <Text variant="detail" color="secondary">
            {t(`paywall.notices.${notice}.message`)}
          </Text>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.xs, borderRadius: radius.button },
  message: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});
