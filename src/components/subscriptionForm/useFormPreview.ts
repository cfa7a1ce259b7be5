import { useWatch } from 'react-hook-form';

import type { FormValues } from '../../domain/subscriptionForm/formSchema';
import { type FormPreview, previewForm } from '../../domain/subscriptionForm/previewForm';
import { selectMonthlyTotal } from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useFormEnvironment } from './formEnvironment';

/** Describes the result of saving the enclosing `SubscriptionForm` as it is now. */
export function useFormPreview(): FormPreview {
  // `useWatch` types the values as partial, but every field has a default value.
  const values = useWatch<FormValues>() as FormValues;
  return previewForm(values, useAppStore(selectMonthlyTotal), useFormEnvironment());
}
