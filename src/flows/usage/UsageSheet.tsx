import { StyleSheet, View } from 'react-native';

import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { IconBadge } from '../../components/primitives/IconBadge';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { USAGE_STYLES } from '../../components/subscriptions/usageStyles';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import { usageFrequencySchema } from '../../domain/usage/usageSchema';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useUsageQuestions } from './useUsageQuestions';

export function UsageSheet({ subscriptionIds }: { subscriptionIds: string[] }) {
  const { t, formatNearDate } = useLocalization();
  const { getName } = useDisplayNames();
  const today = useAppStore(selectToday);
  const questions = useUsageQuestions(subscriptionIds);
  const { subscription, questionIndex, questionCount } = questions;

  if (!subscription) {
    return null;
  }
  const { nextChargeDate, priceYen } = subscription;
  const chargeMessage =
    nextChargeDate === null
      ? undefined
      : t('usage.nextCharge', {
          price: formatYen(priceYen),
          date: formatNearDate(nextChargeDate, today),
        });

  return (
    <Sheet
      illustration={<ServiceLogo source={subscription} size={64} />}
      title={t('usage.question', { name: getName(subscription) })}
      message={chargeMessage}
      stepKey={subscription.id}
      onClose={questions.closeQuestions}
    >
      {usageFrequencySchema.options.map((answer) => (
        <Card key={answer} isPadded={false}>
          <ListRow
            leading={
              <IconBadge name={USAGE_STYLES[answer].icon} tone={USAGE_STYLES[answer].tone} />
            }
            title={t(`common.usage.${answer}`)}
            hasChevron
            onPress={() => questions.answerQuestion(answer)}
          />
        </Card>
      ))}
      {questionCount === 1 ? (
        <Button label={t('common.notNow')} variant="mutedText" onPress={questions.closeQuestions} />
      ) : (
        <View style={styles.stepper}>
          <Button
            label={questionIndex === 0 ? t('common.notNow') : t('usage.previous')}
            variant="mutedText"
            onPress={
              questionIndex === 0 ? questions.closeQuestions : questions.showPreviousQuestion
            }
            style={styles.stepButton}
          />
          <Text aria-live="polite" variant="detailStrong" color="secondary">
            {t('usage.progress', { questionNumber: questionIndex + 1, questionCount })}
          </Text>
          <Button
            label={t('usage.skip')}
            variant="mutedText"
            onPress={questions.skipQuestion}
            style={styles.stepButton}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  stepButton: { flex: 1, paddingHorizontal: 0 },
});
