import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/primitives/Card';
import { Divider } from '../../components/primitives/Divider';
import { Icon } from '../../components/primitives/Icon';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { TextLink } from '../../components/primitives/TextLink';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { FamilyShareSheet } from '../../components/suggestions/FamilyShareSheet';
import { SavingAmount } from '../../components/suggestions/SavingAmount';
import { useHideSuggestion } from '../../components/suggestions/useHideSuggestion';
import { useSuggestionTexts } from '../../components/suggestions/useSuggestionTexts';
import { getFamilyShareOption } from '../../domain/suggestions/familyShares';
import type { ResolvedSuggestion } from '../../domain/suggestions/suggestionLists';
import { useScreenSheet } from '../../flows/useScreenSheet';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { createUseStyles } from '../../theme/createUseStyles';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

/** Below this content width, at the default text size, the saving moves under the reason. */
const MIN_AMOUNT_COLUMN_WIDTH = 320;

export interface SuggestionCardProps {
  suggestion: ResolvedSuggestion;
  isSelected: boolean;
  /** The number of people that a ticked family suggestion is split between. */
  shareCount: number | null;
  onToggle: (suggestion: ResolvedSuggestion, shareCount?: number) => void;
}

export const SuggestionCard = memo(function SuggestionCard(props: SuggestionCardProps) {
  const { suggestion, isSelected, shareCount, onToggle } = props;
  const { subscription } = suggestion;
  const { t } = useLocalization();
  const styles = useStyles();
  const { contentWidth, fontScale } = useTheme();
  const hasAmountColumn = contentWidth / fontScale >= MIN_AMOUNT_COLUMN_WIDTH;
  const { name, reason, terms } = useSuggestionTexts(suggestion, shareCount);
  const hideSuggestion = useHideSuggestion(suggestion);
  const [openSheet, setOpenSheet] = useScreenSheet<'share'>();

  const familyPlan = suggestion.type === 'family' ? suggestion.targetPlan : null;
  const { savingYenMonthly } =
    familyPlan && shareCount !== null
      ? getFamilyShareOption(familyPlan, subscription, shareCount)
      : suggestion;
  const saving = t('review.monthlySaving', { amount: formatYen(savingYenMonthly) });

  function handlePress() {
    if (familyPlan && !isSelected) {
      setOpenSheet('share');
    } else {
      onToggle(suggestion);
    }
  }

  return (
    <Card variant={isSelected ? 'selected' : 'plain'} isPadded={false} style={styles.card}>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={[name, reason, terms, saving].join(', ')}
        leading={
          <View style={styles.leading}>
            <Icon
              name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
              size={24}
              color={isSelected ? 'primary' : 'muted'}
            />
            <ServiceLogo source={subscription} size={40} />
          </View>
        }
        title={name}
        subtitle={
          <>
            {reason}
            {!hasAmountColumn && <Text variant="bodyStrong" color="success">{`\n${saving}`}</Text>}
          </>
        }
        value={hasAmountColumn && <SavingAmount savingYenMonthly={savingYenMonthly} />}
        onPress={handlePress}
      />
      <Divider isInset />
      <View style={styles.footer}>
        <Text aria-hidden variant="detail" color="secondary" style={styles.terms}>
          {terms}
        </Text>
        <TextLink
          label={t('review.hide')}
          accessibilityLabel={[t('review.hide'), name, reason].join(', ')}
          icon="close"
          color="muted"
          onPress={hideSuggestion}
        />
      </View>
      {openSheet === 'share' && familyPlan && (
        <FamilyShareSheet
          subscription={subscription}
          familyPlan={familyPlan}
          onSelect={(selectedCount) => {
            setOpenSheet(null);
            onToggle(suggestion, selectedCount);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Card>
  );
});

const useStyles = createUseStyles(({ isStacked }) => ({
  card: { marginBottom: spacing.sm },
  leading: {
    flexDirection: isStacked ? 'column' : 'row',
    alignItems: 'center',
    gap: spacing.md - 2,
  },
  footer: {
    flexDirection: isStacked ? 'column' : 'row',
    alignItems: isStacked ? 'flex-start' : 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  terms: isStacked
    ? { alignSelf: 'stretch', paddingTop: spacing.sm }
    : { flex: 1, paddingVertical: spacing.sm },
}));
