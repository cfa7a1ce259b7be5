import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { FormValues } from '../../domain/subscriptionForm/formSchema';
import { type FormPreview, previewForm } from '../../domain/subscriptionForm/previewForm';
import { calculateMonthlyTotal } from '../../domain/subscriptions/totals';
import { selectRecords } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useFormEnvironment } from './formEnvironment';

/** Describes the result of saving the enclosing `SubscriptionForm` as it is now. */
export function useFormPreview(): FormPreview {
  // `useWatch` types the values as partial, but every field has a default value.
  const values = useWatch<FormValues>() as FormValues;
  const environment = useFormEnvironment();
  const records = useAppStore(selectRecords);
  // Read once, or a new subscription would count twice during the exit transition.
  const [otherTotalYen] = useState(() => {
    const otherRecords = records.filter(({ id }) => id !== environment.record?.id);
    return calculateMonthlyTotal(otherRecords, environment.today);
  });
  return previewForm(values, otherTotalYen, environment);
}
