import { useState } from 'react';

import { categorySchema } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { Section } from '../layout/Section';
import { ChipGroup } from '../primitives/ChipGroup';
import { useFormField } from './useFormField';

export function CategoryField() {
  const { t } = useLocalization();
  const { value, setValue } = useFormField('category');
  // The initial category comes first, so that it is visible without scrolling.
  const [options] = useState(() => [
    value,
    ...categorySchema.options.filter((category) => category !== value),
  ]);
  return (
    <Section title={t('subscriptionForm.category')}>
      <ChipGroup
        isScrollable
        label={t('subscriptionForm.category')}
        options={options}
        getOptionLabel={(category) => t(`common.category.${category}`)}
        value={value}
        onChange={setValue}
      />
    </Section>
  );
}
