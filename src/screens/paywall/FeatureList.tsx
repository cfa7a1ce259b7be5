import { Card } from '../../components/primitives/Card';
import { Icon, type IconName } from '../../components/primitives/Icon';
import { IconBadge } from '../../components/primitives/IconBadge';
import { ListGroup } from '../../components/primitives/ListGroup';
import { ListRow } from '../../components/primitives/ListRow';
import { useLocalization } from '../../i18n/localization';
import type { PlusFeature } from '../../services/AdService';
import { useTheme } from '../../theme/theme';

const FEATURE_ICONS: Record<PlusFeature, IconName> = {
  budget: 'scale-balance',
  priceAlerts: 'trending-up',
  cancelReminder: 'bell-ring-outline',
  noAds: 'advertisements-off',
  appearance: 'palette-outline',
};
const FEATURES = Object.keys(FEATURE_ICONS) as PlusFeature[];

interface FeatureListProps {
  /** The feature that led to the paywall. It comes first, in a card of its own. */
  highlightedFeature: PlusFeature | undefined;
  isOwned: boolean;
}

export function FeatureList({ highlightedFeature, isOwned }: FeatureListProps) {
  const { t } = useLocalization();
  const { isStacked } = useTheme();

  function renderFeature(feature: PlusFeature, textKey: 'summary' | 'description') {
    return (
      <ListRow
        key={feature}
        leading={!isStacked && <IconBadge name={FEATURE_ICONS[feature]} />}
        title={t(`paywall.features.${feature}.title`)}
        subtitle={t(`paywall.features.${feature}.${textKey}`)}
        accessory={isOwned ? <Icon name="check-circle" color="success" /> : undefined}
      />
    );
  }

  return (
    <>
      {highlightedFeature && (
        <Card variant="selected" isPadded={false}>
          {renderFeature(highlightedFeature, 'description')}
        </Card>
      )}
      <ListGroup>
        {FEATURES.filter((feature) => feature !== highlightedFeature).map((feature) =>
          renderFeature(feature, 'summary'),
        )}
      </ListGroup>
    </>
  );
}
