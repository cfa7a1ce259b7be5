import { useState } from 'react';

import { Section } from '../../components/layout/Section';
import { Button } from '../../components/primitives/Button';
import { Icon } from '../../components/primitives/Icon';
import { ListGroup } from '../../components/primitives/ListGroup';
import { ListRow } from '../../components/primitives/ListRow';
import { Text } from '../../components/primitives/Text';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import { getPlanChangeUrl } from '../../domain/subscriptions/cancellation';
import type { SubscriptionRecord } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { selectCatalog } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useOpenLink } from '../useOpenLink';

/** A sheet's content is not virtualized, so rows are added one page at a time. */
const PAGE_SIZE = 10;

/** The plan switches that the user must still make with each service, with a link to each. */
export function PlanSwitchList({ records }: { records: SubscriptionRecord[] }) {
  const { t } = useLocalization();
  const { getName, getPlanName } = useDisplayNames();
  const catalog = useAppStore(selectCatalog);
  const openLink = useOpenLink();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <Section title={t('review.result.switchTitle')}>
      <Text color="secondary">{t('review.result.switchMessage')}</Text>
      <ListGroup>
        {records.slice(0, visibleCount).map((record) => {
          const url = getPlanChangeUrl(record, catalog);
          const plan = getPlanName(record);
          return (
            <ListRow
              key={record.id}
              role="link"
              leading={<ServiceLogo source={record} size={36} />}
              title={getName(record)}
              subtitle={plan === null ? undefined : t('review.action.switch', { plan })}
              accessory={url !== null && <Icon name="open-in-new" color="primary" />}
              onPress={url === null ? undefined : () => void openLink(url)}
            />
          );
        })}
      </ListGroup>
      {records.length > visibleCount && (
        <Button
          label={t('review.result.showMore')}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
