import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CONTENT_COLUMN } from '../../components/layout/contentColumn';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Text } from '../../components/primitives/Text';
import { useLocalization } from '../../i18n/localization';
import { createUseStyles } from '../../theme/createUseStyles';
import { radius, spacing } from '../../theme/tokens';

const STEP_NUMBERS = [1, 2];

/** In a shorter window the illustration would push the choices below the footer. */
const MIN_ILLUSTRATED_HEIGHT = 640;

interface StepLayoutProps {
  stepNumber: number;
  illustration: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout(props: StepLayoutProps) {
  const { stepNumber, illustration, title, message, footer, children } = props;
  const { t } = useLocalization();
  const styles = useStyles();
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;

  const progress = (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.step', { stepNumber, stepCount: STEP_NUMBERS.length })}
      style={styles.progress}
    >
      {STEP_NUMBERS.map((number) => (
        <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
      ))}
    </View>
  );

  return (
    <Screen header={progress} footer={footer}>
      <ScrollContent>
        {hasIllustration && <View style={styles.illustration}>{illustration}</View>}
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <Text variant="lead" color="secondary" style={styles.message}>
          {message}
        </Text>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  progress: { ...CONTENT_COLUMN, flexDirection: 'row', gap: 6, paddingVertical: spacing.xl },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primaryFill },
  illustration: { alignItems: 'center', paddingTop: spacing.xl, paddingBottom: spacing.xxl },
  message: { marginBottom: spacing.lg },
}));
