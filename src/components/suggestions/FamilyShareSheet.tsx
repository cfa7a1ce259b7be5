import type { CatalogPlan } from '../../domain/catalog/catalogSchema';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { listFamilyShareOptions } from '../../domain/suggestions/familyShares';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { Sheet } from '../overlays/Sheet';
import { Button } from '../primitives/Button';
import { ListGroup } from '../primitives/ListGroup';
import { ListRow } from '../primitives/ListRow';
import { ServiceLogo } from '../subscriptions/ServiceLogo';
import { SavingAmount } from './SavingAmount';
import { useFormatPlanTerms } from './useSuggestionTexts';

interface FamilyShareSheetProps {
  subscription: Subscription;
  familyPlan: CatalogPlan;
  onSelect: (shareCount: number) => void;
  onClose: () => void;
}

/** Asks how many people split `familyPlan`. Only counts that save money are offered. */
export function FamilyShareSheet(props: FamilyShareSheetProps) {
  const { subscription, familyPlan, onSelect, onClose } = props;
  const { t } = useLocalization();
  const formatPlanTerms = useFormatPlanTerms();

  return (
    <Sheet
      stepKey={familyPlan.id}
      illustration={<ServiceLogo source={subscription} size={56} />}
      title={t('review.share.title')}
      message={t('review.share.message', { terms: formatPlanTerms(familyPlan) })}
      onClose={onClose}
    >
      <ListGroup>
        {listFamilyShareOptions(familyPlan, subscription).map((option) => (
          <ListRow
            key={option.shareCount}
            title={t('review.share.option', { shareCount: option.shareCount })}
            subtitle={t('review.share.each', { amount: formatYen(option.monthlyYen) })}
            value={<SavingAmount savingYenMonthly={option.savingYenMonthly} />}
            hasChevron
            onPress={() => onSelect(option.shareCount)}
          />
        ))}
      </ListGroup>
      <Button label={t('common.notNow')} variant="mutedText" onPress={onClose} />
    </Sheet>
  );
}
