import { useLocalization } from '../../i18n/localization';
import { FormTextField } from './FormTextField';

export function NameField() {
  const { t } = useLocalization();
  return (
    <FormTextField
      name="name"
      label={t('subscriptionForm.name')}
      placeholder={t('subscriptionForm.namePlaceholder')}
    />
  );
}
