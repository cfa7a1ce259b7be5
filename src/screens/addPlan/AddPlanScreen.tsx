import { ScreenHeader } from '../../components/layout/ScreenHeader';
import {
  getDeviceStore,
  useEnvironmentForRecord,
} from '../../components/subscriptionForm/formEnvironment';
import { SubscriptionForm } from '../../components/subscriptionForm/SubscriptionForm';
import { useAddSubscription } from '../../components/subscriptionForm/useAddSubscription';
import { CatalogLogo } from '../../components/subscriptions/CatalogLogo';
import { findService } from '../../domain/catalog/indexCatalog';
import { getServiceValues } from '../../domain/subscriptionForm/formValues';
import type { RootScreenProps } from '../../navigation/routes';
import { DuplicateNotice } from './DuplicateNotice';

export function AddPlanScreen({ route }: RootScreenProps<'AddPlan'>) {
  const { serviceId } = route.params;
  const environment = useEnvironmentForRecord(null);
  const callbacks = useAddSubscription();
  const service = findService(environment.catalog, serviceId);
  const initialValues = getServiceValues(serviceId, getDeviceStore(), environment);

  return (
    <SubscriptionForm
      {...callbacks}
      environment={environment}
      initialValues={initialValues}
      header={
        <ScreenHeader
          title={initialValues.name}
          logo={service && <CatalogLogo service={service} size={36} />}
        />
      }
      notice={<DuplicateNotice serviceId={serviceId} />}
    />
  );
}
