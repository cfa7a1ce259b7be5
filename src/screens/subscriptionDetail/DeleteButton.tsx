import { Button } from '../../components/primitives/Button';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useSubscriptionCommands } from '../../flows/subscription/useSubscriptionCommands';
import { useLocalization } from '../../i18n/localization';

export function DeleteButton({ subscription }: { subscription: Subscription }) {
  const { t } = useLocalization();
  const { confirmDeletion } = useSubscriptionCommands(subscription);
  return <Button label={t('common.delete')} variant="dangerText" onPress={confirmDeletion} />;
}
