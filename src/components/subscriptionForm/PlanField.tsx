import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import type { CatalogPlan } from '../../domain/catalog/catalogSchema';
import { findService, listServicePlans } from '../../domain/catalog/indexCatalog';
import type { FormValues } from '../../domain/subscriptionForm/formSchema';
import { getPrefilledPrice } from '../../domain/subscriptionForm/formValues';
import { useLocalization } from '../../i18n/localization';
import { Section } from '../layout/Section';
import { ListGroup } from '../primitives/ListGroup';
import { Text } from '../primitives/Text';
import { TextLink } from '../primitives/TextLink';
import { useFormEnvironment } from './formEnvironment';
import { PlanRow } from './PlanRow';
import { PriceField } from './PriceField';
import { useFormField } from './useFormField';

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The plans of `selectedPlan`'s service, and the optional price that overrides the listed one. */
export function PlanField({ selectedPlan }: { selectedPlan: CatalogPlan }) {
  const { t, language, formatDate } = useLocalization();
  const { catalog, record } = useFormEnvironment();
  const { getValues, setValue } = useFormContext<FormValues>();
  const { value: hasOwnPrice, setValue: setHasOwnPrice } = useFormField('hasOwnPrice');
  const [isPriceAutoFocused, setIsPriceAutoFocused] = useState(false);
  const priceNote = findService(catalog, selectedPlan.serviceId)?.priceNote?.[language];

  function selectPlan(plan: CatalogPlan) {
    const isPriceTyped =
      hasOwnPrice && getValues('price') !== getPrefilledPrice(selectedPlan, record);
    setValue('planId', plan.id, CHANGE_OPTIONS);
    setValue('cycle', plan.cycle, CHANGE_OPTIONS);
    if (!isPriceTyped) {
      setValue('price', getPrefilledPrice(plan, record), CHANGE_OPTIONS);
    }
  }

  function toggleOwnPrice() {
    setValue('price', getPrefilledPrice(selectedPlan, record), CHANGE_OPTIONS);
    setHasOwnPrice(!hasOwnPrice);
    setIsPriceAutoFocused(true);
  }

  return (
    <>
      <Section
        title={t('addPlan.plan')}
        action={
          <TextLink
            label={t(hasOwnPrice ? 'addPlan.useListedPrice' : 'addPlan.useOwnPrice')}
            onPress={toggleOwnPrice}
          />
        }
      >
        <View role="radiogroup" aria-label={t('addPlan.plan')}>
          <ListGroup>
            {listServicePlans(catalog, selectedPlan.serviceId).map((plan) => (
              <PlanRow
                key={plan.id}
                plan={plan}
                isSelected={plan.id === selectedPlan.id}
                onSelect={selectPlan}
              />
            ))}
          </ListGroup>
        </View>
        <Text variant="caption" color="muted">
          {t('addPlan.priceSource', {
            month: formatDate(selectedPlan.priceSourceMonth, 'yearMonth'),
            note: priceNote ?? '',
          }).trim()}
        </Text>
      </Section>
      {hasOwnPrice && <PriceField label={t('addPlan.ownPrice')} autoFocus={isPriceAutoFocused} />}
    </>
  );
}
