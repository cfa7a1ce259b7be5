import { Section } from '../../components/layout/Section';
import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import type { IconName } from '../../components/primitives/Icon';
import { IconBadge } from '../../components/primitives/IconBadge';
import { ListGroup } from '../../components/primitives/ListGroup';
import { ListRow } from '../../components/primitives/ListRow';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { FamilyShareSheet } from '../../components/suggestions/FamilyShareSheet';
import { SavingAmount } from '../../components/suggestions/SavingAmount';
import { useHideSuggestion } from '../../components/suggestions/useHideSuggestion';
import { useSuggestionTexts } from '../../components/suggestions/useSuggestionTexts';
import type { ResolvedSuggestion } from '../../domain/suggestions/suggestionLists';
import type { SuggestionType } from '../../domain/suggestions/suggestionSchema';
import { toReviewChange } from '../../domain/suggestions/suggestionSelection';
import { useApplyChanges } from '../../flows/apply/useApplyChanges';
import { useScreenSheet } from '../../flows/useScreenSheet';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectSubscriptionSuggestions } from '../../store/selectors/suggestionSelectors';
import { useAppStore } from '../../store/useAppStore';

const SUGGESTION_ICONS: Record<SuggestionType, IconName> = {
  cancel: 'content-cut',
  cheaperPlan: 'arrow-down-bold',
  overlap: 'set-center',
  family: 'account-group',
};

/** One subscription's suggestions. It draws nothing when there are none. */
export function SuggestionSection({ subscriptionId }: { subscriptionId: string }) {
  const { t } = useLocalization();
  const suggestions = useAppStore((state) => selectSubscriptionSuggestions(state, subscriptionId));
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Section title={t('review.section.title', { count: suggestions.length })}>
      <ListGroup>
        {suggestions.map((suggestion) => (
          <SuggestionRow key={suggestion.key} suggestion={suggestion} />
        ))}
      </ListGroup>
    </Section>
  );
}

function SuggestionRow({ suggestion }: { suggestion: ResolvedSuggestion }) {
  const { type, subscription, targetPlan, savingYenMonthly } = suggestion;
  const { t } = useLocalization();
  const { action, reason, terms } = useSuggestionTexts(suggestion);
  const hideSuggestion = useHideSuggestion(suggestion);
  const applyChanges = useApplyChanges();
  const [openSheet, setOpenSheet] = useScreenSheet<'details' | 'share'>();
  const closeSheet = () => setOpenSheet(null);

  function applySuggestion(shareCount: number | null) {
    const change = toReviewChange(suggestion, shareCount);
    if (change !== null && applyChanges([change])) {
      closeSheet();
    }
  }

  return (
    <>
      <ListRow
        leading={<IconBadge name={SUGGESTION_ICONS[type]} tone="success" />}
        title={action}
        subtitle={t('review.monthlySaving', { amount: formatYen(savingYenMonthly) })}
        hasChevron
        onPress={() => setOpenSheet('details')}
      />
      {openSheet === 'details' && (
        <Sheet
          stepKey={suggestion.key}
          illustration={<ServiceLogo source={subscription} size={56} />}
          title={action}
          onClose={closeSheet}
        >
          <Card isPadded={false}>
            <ListRow
              title={reason}
              titleVariant="rowLabel"
              subtitle={terms}
              value={<SavingAmount savingYenMonthly={savingYenMonthly} />}
            />
          </Card>
          <Button
            label={t(`review.section.apply.${type}`)}
            icon={targetPlan === null ? 'open-in-new' : undefined}
            onPress={() => (type === 'family' ? setOpenSheet('share') : applySuggestion(null))}
          />
          <Button label={t('review.hide')} variant="mutedText" onPress={hideSuggestion} />
        </Sheet>
      )}
      {openSheet === 'share' && targetPlan && (
        <FamilyShareSheet
          subscription={subscription}
          familyPlan={targetPlan}
          onSelect={applySuggestion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
