import { getDefaultProvider } from '../../domain/subscriptionForm/formValues';
import { BILLING_PROVIDERS_BY_ROUTE } from '../../domain/subscriptions/billingProviders';
import { type Route, routeSchema } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { Section } from '../layout/Section';
import { ChipGroup } from '../primitives/ChipGroup';
import { getDeviceStore } from './formEnvironment';
import { useFormField } from './useFormField';

export function RouteField() {
  const { t } = useLocalization();
  const { value: route, setValue: setRoute } = useFormField('route');
  const { value: provider, setValue: setProvider } = useFormField('billingProvider');
  const providers = BILLING_PROVIDERS_BY_ROUTE[route];
  const providerLabel = t(
    route === 'appstore' ? 'subscriptionForm.store' : 'subscriptionForm.carrier',
  );

  function selectRoute(nextRoute: Route) {
    if (nextRoute !== route) {
      setRoute(nextRoute);
      setProvider(getDefaultProvider(nextRoute, getDeviceStore()));
    }
  }

  return (
    <>
      <Section title={t('subscriptionForm.route')}>
        <ChipGroup
          label={t('subscriptionForm.route')}
          options={routeSchema.options}
          getOptionLabel={(option) => t(`common.route.${option}`)}
          value={route}
          onChange={selectRoute}
        />
      </Section>
      {providers.length > 0 && (
        <Section title={providerLabel}>
          <ChipGroup
            label={providerLabel}
            options={providers}
            getOptionLabel={(option) => t(`common.billingProvider.${option}`)}
            value={provider}
            onChange={setProvider}
          />
        </Section>
      )}
    </>
  );
}
