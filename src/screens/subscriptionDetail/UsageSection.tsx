import { View } from 'react-native';

import { Section } from '../../components/layout/Section';
import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { TextLink } from '../../components/primitives/TextLink';
import { USAGE_STYLES } from '../../components/subscriptions/usageStyles';
import { toIsoDate } from '../../domain/dates/calendar';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useFlowStore } from '../../flows/flowStore';
import { useLocalization } from '../../i18n/localization';
import { selectToday } from '../../store/selectors/stateSelectors';
import { selectRecentAnswers } from '../../store/selectors/usageSelectors';
import { useAppStore } from '../../store/useAppStore';
import { createUseStyles } from '../../theme/createUseStyles';
import { spacing } from '../../theme/tokens';

export function UsageSection({ subscription }: { subscription: Subscription }) {
  const { t, formatNearDate } = useLocalization();
  const styles = useStyles();
  const today = useAppStore(selectToday);
  const latestAnswers = useAppStore((state) => selectRecentAnswers(state, subscription.id));
  const openSheet = useFlowStore((state) => state.openSheet);
  const canAnswer = subscription.state === 'active';

  if (!canAnswer && latestAnswers.length === 0) {
    return null;
  }
  const answerLink = (
    <TextLink
      label={t('detail.answerNow')}
      onPress={() => openSheet({ kind: 'usage', subscriptionIds: [subscription.id] })}
    />
  );

  return (
    <Section title={t('detail.usageTitle')} action={canAnswer && answerLink}>
      {latestAnswers.length === 0 ? (
        <Card>
          <Text variant="detail" color="muted">
            {t('detail.noAnswers')}
          </Text>
        </Card>
      ) : (
        <View style={styles.answers}>
          {[...latestAnswers].reverse().map(({ id, answer, answeredAt }) => (
            <Card key={id} accessible style={styles.answer}>
              <Text variant="caption" color="muted">
                {formatNearDate(toIsoDate(answeredAt), today)}
              </Text>
              <Text variant="detailStrong" color={USAGE_STYLES[answer].tone}>
                {t(`detail.shortUsage.${answer}`)}
              </Text>
            </Card>
          ))}
        </View>
      )}
    </Section>
  );
}

const useStyles = createUseStyles(({ isStacked }) => ({
  answers: { flexDirection: isStacked ? 'column' : 'row', gap: spacing.sm },
  answer: { flex: isStacked ? undefined : 1, gap: 2, padding: spacing.md },
}));
