import { useRef } from 'react';

import { getTrialEndDates, TRIAL_LENGTHS } from '../../domain/subscriptionForm/trialLengths';
import { useLocalization } from '../../i18n/localization';
import { Section } from '../layout/Section';
import { Card } from '../primitives/Card';
import { ChipGroup } from '../primitives/ChipGroup';
import { DateField } from '../primitives/DateField';
import { SwitchRow } from '../primitives/SwitchRow';
import { ChargeDateField } from './ChargeDateField';
import { useFormEnvironment } from './formEnvironment';
import { useFormField } from './useFormField';

export function TrialField() {
  const { t } = useLocalization();
  const { today } = useFormEnvironment();
  const { value: endDate, setValue: setEndDate, error } = useFormField('trialEndDate');
  const endDates = getTrialEndDates(today);
  const lastEndDateRef = useRef(endDate);

  function toggleTrial(isOn: boolean) {
    if (isOn) {
      setEndDate(lastEndDateRef.current ?? endDates.oneWeek);
    } else {
      lastEndDateRef.current = endDate;
      setEndDate(null);
    }
  }

  return (
    <>
      <Card isPadded={false}>
        <SwitchRow
          title={t('subscriptionForm.trial')}
          isOn={endDate !== null}
          onChange={toggleTrial}
        />
      </Card>
      {endDate !== null && (
        <>
          <Section title={t('subscriptionForm.trialEnd')}>
            <ChipGroup
              label={t('subscriptionForm.trialLength')}
              options={TRIAL_LENGTHS}
              getOptionLabel={(length) => t(`subscriptionForm.trialLengths.${length}`)}
              value={TRIAL_LENGTHS.find((length) => endDates[length] === endDate) ?? null}
              onChange={(length) => setEndDate(endDates[length])}
            />
            <DateField
              label={t('subscriptionForm.trialEnd')}
              value={endDate}
              onChange={setEndDate}
              minimumDate={today}
              error={error}
            />
          </Section>
          <ChargeDateField
            name="firstChargeDate"
            label={t('subscriptionForm.firstCharge')}
            hint={t('subscriptionForm.firstChargeHint')}
            minimumDate={endDate}
          />
        </>
      )}
    </>
  );
}
