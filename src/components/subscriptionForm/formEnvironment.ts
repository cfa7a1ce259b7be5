import { useMemo } from 'react';
import { Platform } from 'react-native';

import { createRequiredContext } from '../../createRequiredContext';
import type { FormEnvironment } from '../../domain/subscriptionForm/formSchema';
import type {
  BillingProvider,
  SubscriptionRecord,
} from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { selectCatalog, selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';

/** Provided by `SubscriptionForm` to its fields. */
export const [FormEnvironmentContext, useFormEnvironment] =
  createRequiredContext<FormEnvironment>('FormEnvironment');

/** Builds the environment of a form that edits `record`, or adds a subscription if it is null. */
export function useEnvironmentForRecord(record: SubscriptionRecord | null): FormEnvironment {
  const { language } = useLocalization();
  const catalog = useAppStore(selectCatalog);
  const today = useAppStore(selectToday);
  return useMemo(() => ({ catalog, language, today, record }), [catalog, language, today, record]);
}

export function getDeviceStore(): BillingProvider {
  return Platform.OS === 'android' ? 'google' : 'apple';
}
