import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../components/primitives/Icon';
import { Pressable } from '../../components/primitives/Pressable';
import { Text } from '../../components/primitives/Text';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectYearlyTotal } from '../../store/selectors/subscriptionSelectors';
import {
  selectMaximumSaving,
  selectSuggestionCount,
} from '../../store/selectors/suggestionSelectors';
import { selectCheckInQueue } from '../../store/selectors/usageSelectors';
import { useAppStore } from '../../store/useAppStore';
import { createUseStyles } from '../../theme/createUseStyles';
import type { TextColor } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';

/** Below this content width the two values need a smaller size to stay on one line each. */
const MIN_LARGE_VALUE_WIDTH = 320;

/** The most useful thing that Review has to offer now. */
function useReviewSummary(): { caption: string; text: string; color: TextColor } {
  const { t } = useLocalization();
  const suggestionCount = useAppStore(selectSuggestionCount);
  const savingYen = useAppStore(selectMaximumSaving);
  const questionCount = useAppStore((state) => selectCheckInQueue(state).length);
  const suggestionCaption = t('home.suggestionCount', { count: suggestionCount });

  if (savingYen > 0) {
    const text = t('home.saveUpTo', { amount: formatYen(savingYen) });
    return { caption: suggestionCaption, text, color: 'success' };
  }
  if (questionCount > 0) {
    const caption = t('home.checkInCount', { count: questionCount });
    return { caption, text: t('home.findSavings'), color: 'primary' };
  }
  if (suggestionCount > 0) {
    return { caption: suggestionCaption, text: t('home.seeFamilyPlans'), color: 'primary' };
  }
  return { caption: t('home.review'), text: t('home.nothingToTrim'), color: 'secondary' };
}

/** The lower half of the total card: the yearly total and the way into Review. */
export function TotalDetails() {
  const { t } = useLocalization();
  const styles = useStyles();
  const navigation = useNavigation();
  const yearlyTotalYen = useAppStore(selectYearlyTotal);
  const { caption, text, color } = useReviewSummary();
  const valueVariant =
    useTheme().contentWidth < MIN_LARGE_VALUE_WIDTH ? 'detailStrong' : 'rowTitle';

  return (
    <View style={styles.details}>
      <View accessible style={styles.yearlyTotal}>
        <Text variant="caption" color="muted">
          {t('home.perYear')}
        </Text>
        <Text variant={valueVariant}>{formatYen(yearlyTotalYen)}</Text>
      </View>
      <Pressable
        label={`${caption}, ${text}`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
        style={styles.review}
      >
        <View style={styles.reviewTexts}>
          <Text variant="caption" color="muted">
            {caption}
          </Text>
          <Text variant={valueVariant} color={color}>
            {text}
          </Text>
        </View>
        <Icon name="chevron-right" color="muted" />
      </Pressable>
    </View>
  );
}

const useStyles = createUseStyles(({ colors, isStacked }) => ({
  details: {
    flexDirection: isStacked ? 'column' : 'row',
    gap: spacing.md,
    marginTop: spacing.md,
    marginBottom: -spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  yearlyTotal: {
    minWidth: '30%',
    justifyContent: 'center',
    paddingRight: spacing.md,
    borderRightWidth: isStacked ? 0 : 1,
    borderColor: colors.border,
  },
  review: {
    flex: isStacked ? undefined : 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.xs,
  },
  reviewTexts: { flex: 1 },
}));
