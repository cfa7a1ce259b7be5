import Animated, { ZoomIn } from 'react-native-reanimated';

import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/primitives/Button';
import { IconBadge } from '../../components/primitives/IconBadge';
import { Text } from '../../components/primitives/Text';
import { TotalChangeCard } from '../../components/suggestions/TotalChangeCard';
import type { ReviewResult } from '../../domain/suggestions/reviewResult';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';
import { PlanSwitchList } from './PlanSwitchList';

const BADGE_ENTERING = ZoomIn.duration(ANIMATION_DURATION_MS);

interface ResultSheetProps {
  result: ReviewResult;
  /** Null after a restart. */
  onUndo: (() => void) | null;
  onClose: () => void;
}

export function ResultSheet({ result, onUndo, onClose }: ResultSheetProps) {
  const { switchedRecords, cancelledRecords, futureTotal } = result;
  const { t, formatNearDate } = useLocalization();
  const today = useAppStore(selectToday);
  const summaryParts = [
    { key: 'review.result.cancelledCount', count: cancelledRecords.length },
    { key: 'review.result.switchedCount', count: switchedRecords.length },
  ] as const;

  return (
    <Sheet
      stepKey="result"
      illustration={
        <Animated.View entering={BADGE_ENTERING}>
          <IconBadge name="party-popper" tone="success" size={64} />
        </Animated.View>
      }
      title={t('review.result.title', { amount: formatYen(result.savingYenYearly) })}
      message={summaryParts
        .filter(({ count }) => count > 0)
        .map(({ key, count }) => t(key, { count }))
        .join(' · ')}
      onClose={onClose}
    >
      <TotalChangeCard
        label={t('review.result.newTotal')}
        totalYen={result.monthlyTotalYen}
        previousTotalYen={result.previousTotalYen}
      >
        {futureTotal && (
          <Text variant="bodyStrong" color="success">
            {t('review.result.futureTotal', {
              amount: formatYen(futureTotal.monthlyTotalYen),
              date: formatNearDate(futureTotal.date, today),
            })}
          </Text>
        )}
      </TotalChangeCard>
      {switchedRecords.length > 0 && <PlanSwitchList records={switchedRecords} />}
      <Button label={t('common.done')} onPress={onClose} />
      {onUndo && <Button label={t('common.undo')} variant="mutedText" onPress={onUndo} />}
    </Sheet>
  );
}
