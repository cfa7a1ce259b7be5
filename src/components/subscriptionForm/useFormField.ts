import { useController } from 'react-hook-form';

import { MAX_AMOUNT_YEN, MAX_NAME_LENGTH } from '../../domain/input/fieldSchemas';
import type { FormErrorCode, FormValues } from '../../domain/subscriptionForm/formSchema';
import { formatInteger } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';

const ERROR_PARAMETERS = { maxAmount: formatInteger(MAX_AMOUNT_YEN), maxLength: MAX_NAME_LENGTH };

/** Subscribes to one field of the enclosing `SubscriptionForm` and translates its error. */
export function useFormField<Name extends keyof FormValues>(name: Name) {
  const { t } = useLocalization();
  const { field, fieldState } = useController<FormValues, Name>({ name });
  const errorCode = fieldState.error?.message as FormErrorCode | undefined;
  const setValue: (value: FormValues[Name]) => void = field.onChange;
  return {
    value: field.value,
    setValue,
    /** Lets a refused save focus the input. */
    registerInput: field.ref,
    error: errorCode && t(`subscriptionForm.errors.${errorCode}`, ERROR_PARAMETERS),
  };
}
