import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { parseYenInput } from '../../domain/input/parseYenInput';
import type { FormValues } from '../../domain/subscriptionForm/formSchema';
import { getMonthlyEquivalent, getYearlyCost } from '../../domain/subscriptions/totals';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { createUseStyles } from '../../theme/createUseStyles';
import { spacing } from '../../theme/tokens';
import { AmountInput } from '../primitives/AmountInput';
import { Card } from '../primitives/Card';
import { FieldError } from '../primitives/FieldError';
import { Text } from '../primitives/Text';
import { useRevealOnFocus } from './FormScrollView';
import { useFormField } from './useFormField';

export function PriceField({ label, autoFocus }: { label: string; autoFocus?: boolean }) {
  const { t } = useLocalization();
  const styles = useStyles();
  const { value, setValue, registerInput, error } = useFormField('price');
  const cycle = useWatch<FormValues, 'cycle'>({ name: 'cycle' });
  const { containerRef, focusProps } = useRevealOnFocus();

  function getCaption(): string {
    const priceYen = parseYenInput(value);
    if (priceYen === null) {
      return t(`subscriptionForm.priceHint.${cycle}`);
    }
    return t(`subscriptionForm.priceEquivalent.${cycle}`, {
      monthlyPrice: formatYen(getMonthlyEquivalent({ priceYen, cycle })),
      yearlyPrice: formatYen(getYearlyCost({ priceYen, cycle })),
    });
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <Card variant="hero" style={[styles.card, error !== undefined && styles.invalid]}>
        <Text aria-hidden variant="label" color="muted">
          {label}
        </Text>
        <AmountInput
          {...focusProps}
          ref={registerInput}
          label={label}
          value={value}
          onChangeText={setValue}
          autoFocus={autoFocus}
        />
        <FieldError message={error} />
        {error === undefined && (
          <Text variant="detail" color="muted">
            {getCaption()}
          </Text>
        )}
      </Card>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { gap: spacing.xs },
  invalid: { borderColor: colors.danger },
}));
