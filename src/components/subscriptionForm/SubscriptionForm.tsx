import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { findPlan } from '../../domain/catalog/indexCatalog';
import { useLocalization } from '../../i18n/localization';
import { useTheme } from '../../theme/theme';
import { Screen } from '../layout/Screen';
import { Button } from '../primitives/Button';
import { CancelUrlField } from './CancelUrlField';
import { CategoryField } from './CategoryField';
import { ChargeField } from './ChargeField';
import { CycleField } from './CycleField';
import { FormEnvironmentContext } from './formEnvironment';
import { FormScrollView } from './FormScrollView';
import { FormSummary } from './FormSummary';
import { NameField } from './NameField';
import { PlanField } from './PlanField';
import { PriceField } from './PriceField';
import { RouteField } from './RouteField';
import { TrialField } from './TrialField';
import { type SubscriptionFormOptions, useSubscriptionForm } from './useSubscriptionForm';

interface SubscriptionFormProps extends SubscriptionFormOptions {
  header: ReactNode;
  /** Shown above the fields. */
  notice?: ReactNode;
  focusedField?: 'cancelUrl';
}

/** The screen that adds or edits a subscription. Without a catalog plan it shows the manual fields. */
export function SubscriptionForm(props: SubscriptionFormProps) {
  const { header, notice, focusedField, ...options } = props;
  const { environment } = options;
  const { t } = useLocalization();
  // With large text, a pinned summary would leave no room for a field above the keyboard.
  const isSummaryPinned = !useTheme().isStacked;
  const { form, hasErrors, submitForm } = useSubscriptionForm(options);
  const plan = findPlan(environment.catalog, useWatch({ control: form.control, name: 'planId' }));
  const isNewCatalogSubscription = plan !== null && environment.record === null;

  return (
    <FormEnvironmentContext value={environment}>
      <FormProvider {...form}>
        <Screen
          header={header}
          footer={
            <>
              {isSummaryPinned && <FormSummary />}
              <Button label={t('common.save')} onPress={submitForm} isDisabled={hasErrors} />
            </>
          }
        >
          <FormScrollView>
            {notice}
            {plan === null ? (
              <>
                <PriceField label={t('subscriptionForm.price')} />
                <CycleField />
                <NameField />
                <ChargeField />
                <CategoryField />
              </>
            ) : (
              <>
                <PlanField selectedPlan={plan} />
                <ChargeField />
              </>
            )}
            <RouteField />
            {!isNewCatalogSubscription && (
              <CancelUrlField autoFocus={focusedField === 'cancelUrl'} />
            )}
            <TrialField />
            {!isSummaryPinned && <FormSummary />}
          </FormScrollView>
        </Screen>
      </FormProvider>
    </FormEnvironmentContext>
  );
}
