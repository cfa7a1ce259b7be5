import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useEnvironmentForRecord } from '../../components/subscriptionForm/formEnvironment';
import { SubscriptionForm } from '../../components/subscriptionForm/SubscriptionForm';
import { useAddSubscription } from '../../components/subscriptionForm/useAddSubscription';
import { getManualValues } from '../../domain/subscriptionForm/formValues';
import { useLocalization } from '../../i18n/localization';
import type { RootScreenProps } from '../../navigation/routes';

export function ManualEntryScreen({ route }: RootScreenProps<'ManualEntry'>) {
  const { t } = useLocalization();
  const environment = useEnvironmentForRecord(null);
  const callbacks = useAddSubscription();
  return (
    <SubscriptionForm
      {...callbacks}
      environment={environment}
      initialValues={getManualValues(route.params?.name ?? '')}
      header={<ScreenHeader title={t('subscriptionForm.manualTitle')} />}
    />
  );
}
