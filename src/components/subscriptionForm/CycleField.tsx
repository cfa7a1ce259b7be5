import { cycleSchema } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { SegmentedControl } from '../primitives/SegmentedControl';
import { useFormField } from './useFormField';

export function CycleField() {
  const { t } = useLocalization();
  const { value, setValue } = useFormField('cycle');
  return (
    <SegmentedControl
      label={t('subscriptionForm.cycle')}
      options={cycleSchema.options}
      getOptionLabel={(cycle) => t(`common.cycle.${cycle}`)}
      value={value}
      onChange={setValue}
    />
  );
}
