import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useOverlayActions } from '../../components/overlays/overlayStore';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useEnvironmentForRecord } from '../../components/subscriptionForm/formEnvironment';
import { SubscriptionForm } from '../../components/subscriptionForm/SubscriptionForm';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { findPlan } from '../../domain/catalog/indexCatalog';
import { findRecord } from '../../domain/data/tableUpdates';
import { getRecordValues } from '../../domain/subscriptionForm/formValues';
import { useLocalization } from '../../i18n/localization';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppActions, useAppStore } from '../../store/useAppStore';

export function EditSubscriptionScreen({ route, navigation }: RootScreenProps<'EditSubscription'>) {
  const { subscriptionId, focusedField } = route.params;
  const { t } = useLocalization();
  const { editSubscription } = useAppActions();
  const { showToast } = useOverlayActions();
  const record = useAppStore((state) => findRecord(state.data, subscriptionId));
  const environment = useEnvironmentForRecord(record);

  if (record === null) {
    return (
      <Screen header={<ScreenHeader />}>
        <ScrollContent isCentered>
          <EmptyState
            icon="trash-can-outline"
            title={t('subscriptionForm.deletedTitle')}
            message={t('subscriptionForm.deletedMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const initialValues = getRecordValues(record, environment);
  const hasNameField = findPlan(environment.catalog, record.planId) === null;
  return (
    <SubscriptionForm
      key={subscriptionId}
      environment={environment}
      initialValues={initialValues}
      focusedField={focusedField}
      header={
        <ScreenHeader
          title={hasNameField ? t('subscriptionForm.editTitle') : initialValues.name}
          logo={<ServiceLogo source={record} size={36} />}
        />
      }
      save={(input) => editSubscription(subscriptionId, input)}
      onSaved={() => {
        showToast({ message: t('subscriptionForm.saved') });
        navigation.goBack();
      }}
    />
  );
}
