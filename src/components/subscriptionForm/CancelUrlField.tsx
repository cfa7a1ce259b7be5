import { useLocalization } from '../../i18n/localization';
import { FormTextField } from './FormTextField';

export function CancelUrlField({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useLocalization();
  return (
    <FormTextField
      name="cancelUrl"
      label={t('subscriptionForm.cancelUrl')}
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
    />
  );
}
