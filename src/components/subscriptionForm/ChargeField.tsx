import { useWatch } from 'react-hook-form';

import { MIN_DAYS_PER_MONTH } from '../../domain/dates/calendar';
import { type FormValues, getChargeField } from '../../domain/subscriptionForm/formSchema';
import { useLocalization } from '../../i18n/localization';
import { Section } from '../layout/Section';
import { Text } from '../primitives/Text';
import { ChargeDateField } from './ChargeDateField';
import { DayGrid } from './DayGrid';
import { useFormEnvironment } from './formEnvironment';
import { useFormField } from './useFormField';
import { useFormPreview } from './useFormPreview';

function ChargeDayField() {
  const { t } = useLocalization();
  const { setValue } = useFormField('chargeDay');
  const { chargeDay } = useFormPreview();
  return (
    <Section title={t('subscriptionForm.chargeDay')}>
      <DayGrid label={t('subscriptionForm.chargeDay')} value={chargeDay} onChange={setValue} />
      {chargeDay > MIN_DAYS_PER_MONTH && (
        <Text variant="caption" color="muted">
          {t('subscriptionForm.shortMonthHint')}
        </Text>
      )}
    </Section>
  );
}

/** Renders nothing during a trial, when `TrialField` sets the first charge. */
export function ChargeField() {
  const { t } = useLocalization();
  const { catalog } = useFormEnvironment();
  const [planId, trialEndDate] = useWatch<FormValues, ['planId', 'trialEndDate']>({
    name: ['planId', 'trialEndDate'],
  });

  switch (getChargeField({ planId, trialEndDate }, catalog)) {
    case 'chargeDay':
      return <ChargeDayField />;
    case 'chargeDate':
      return (
        <ChargeDateField
          name="chargeDate"
          label={t('subscriptionForm.nextCharge')}
          hint={t('subscriptionForm.nextChargeHint')}
        />
      );
    case 'firstChargeDate':
      return null;
  }
}
