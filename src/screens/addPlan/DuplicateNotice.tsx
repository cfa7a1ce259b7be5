import { useState } from 'react';

import { Card } from '../../components/primitives/Card';
import { IconBadge } from '../../components/primitives/IconBadge';
import { ListRow } from '../../components/primitives/ListRow';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import { useLocalization } from '../../i18n/localization';
import { selectListedSubscriptions } from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';

/** Renders nothing unless the user had a subscription to `serviceId` when the screen opened. */
export function DuplicateNotice({ serviceId }: { serviceId: string }) {
  const { t } = useLocalization();
  const { getName } = useDisplayNames();
  const subscriptions = useAppStore(selectListedSubscriptions);
  // Read once, or the subscription that this screen saves would appear during the exit transition.
  const [existing] = useState(() =>
    subscriptions.find((subscription) => subscription.serviceId === serviceId),
  );

  if (existing === undefined) {
    return null;
  }
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconBadge name="information-outline" />}
        title={t('addPlan.duplicateTitle', { name: getName(existing) })}
        titleVariant="rowLabel"
        subtitle={t('addPlan.duplicateMessage')}
      />
    </Card>
  );
}
