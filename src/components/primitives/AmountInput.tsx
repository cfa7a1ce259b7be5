import type { Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import { spacing } from '../../theme/tokens';
import { Text } from './Text';
import { useAmountStyle } from './useAmountStyle';
import { useInputColors } from './useInputColors';

interface AmountInputProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onBlur' | 'onFocus' | 'placeholder'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** The large yen input of a hero card. */
export function AmountInput({ label, ...inputProps }: AmountInputProps) {
  const inputColors = useInputColors();
  const styles = useStyles();
  const sizeStyle = useAmountStyle(`¥ ${inputProps.value}`);
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="screenTitle" color="muted">
        ¥
      </Text>
      <TextInput
        placeholder="0"
        {...inputProps}
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        allowFontScaling={false}
        {...inputColors}
        style={[styles.input, sizeStyle]}
      />
    </View>
  );
}

const useStyles = createUseStyles(({ colors, typography }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    height: typography.amount.lineHeight + spacing.xs,
    padding: 0,
    fontWeight: typography.amount.fontWeight,
    fontVariant: typography.amount.fontVariant,
    color: colors.text,
  },
}));
