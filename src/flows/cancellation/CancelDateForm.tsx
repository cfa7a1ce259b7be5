import { useState } from 'react';

import { Section } from '../../components/layout/Section';
import { Button } from '../../components/primitives/Button';
import { DateField } from '../../components/primitives/DateField';
import { RadioList } from '../../components/primitives/RadioList';
import { Text } from '../../components/primitives/Text';
import { getDayBeforeNextCharge } from '../../domain/subscriptions/cancellation';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useMarkCancelled } from './useMarkCancelled';

type DateOption = 'today' | 'beforeCharge' | 'picked';

interface CancelDateFormProps {
  subscription: Subscription;
  submitLabel: string;
  onSaved: () => void;
}

/** The choice of a cancellation date, and the button that marks the subscription cancelled. */
export function CancelDateForm({ subscription, submitLabel, onSaved }: CancelDateFormProps) {
  const { t, formatNearDate } = useLocalization();
  const today = useAppStore(selectToday);
  const markCancelled = useMarkCancelled(subscription);
  const [selectedOption, setSelectedOption] = useState<DateOption>(
    subscription.cancelDate ? 'picked' : 'today',
  );
  const [pickedDate, setPickedDate] = useState(subscription.cancelDate ?? today);

  const dayBeforeCharge = getDayBeforeNextCharge(subscription, today);
  const options: DateOption[] = dayBeforeCharge
    ? ['today', 'beforeCharge', 'picked']
    : ['today', 'picked'];
  // `beforeCharge` can leave `options` at midnight.
  const option = options.includes(selectedOption) ? selectedOption : 'today';
  const dates = { today, beforeCharge: dayBeforeCharge ?? today, picked: pickedDate };
  const cancelDate = dates[option];
  const label = t('cancellation.date.label');

  return (
    <>
      <Section title={label}>
        <RadioList
          label={label}
          options={options}
          getOptionLabel={(value) =>
            t(`cancellation.date.${value}`, { date: formatNearDate(dates[value], today) })
          }
          value={option}
          onChange={setSelectedOption}
        />
        {option === 'picked' && (
          <DateField label={label} value={pickedDate} onChange={setPickedDate} />
        )}
        {cancelDate > today && (
          <Text variant="detail" color="muted">
            {t('cancellation.date.aheadNote', { date: formatNearDate(cancelDate, today) })}
          </Text>
        )}
      </Section>
      <Button
        label={submitLabel}
        onPress={() => {
          if (markCancelled(cancelDate)) {
            onSaved();
          }
        }}
      />
    </>
  );
}
