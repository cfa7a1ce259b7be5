import type { IsoDate } from '../../domain/dates/dateSchemas';
import { Section } from '../layout/Section';
import { DateField } from '../primitives/DateField';
import { Text } from '../primitives/Text';
import { useFormField } from './useFormField';
import { useFormPreview } from './useFormPreview';

interface ChargeDateFieldProps {
  name: 'chargeDate' | 'firstChargeDate';
  label: string;
  hint: string;
  minimumDate?: IsoDate;
}

/** Shows the next charge that results from the form, so a past date is displayed rolled forward. */
export function ChargeDateField({ name, label, hint, minimumDate }: ChargeDateFieldProps) {
  const { setValue } = useFormField(name);
  const { renewalDate } = useFormPreview();
  return (
    <Section title={label}>
      <DateField
        label={label}
        value={renewalDate}
        minimumDate={minimumDate}
        onChange={(date) => {
          // Confirming a clamped date such as 28 February must not move an anchor on the 31st.
          if (date !== renewalDate) {
            setValue(date);
          }
        }}
      />
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </Section>
  );
}
