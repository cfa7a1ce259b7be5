import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import { spacing } from '../../theme/tokens';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { useFieldStyles } from './useFieldStyles';
import { useInputColors } from './useInputColors';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** For screen readers. A `Section` around the field shows the visible label. */
  label: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, error, icon, trailing, onFocus, onBlur, ...inputProps } = props;
  const inputColors = useInputColors();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={fieldStyles.field}>
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={22} color="muted" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          allowFontScaling={false}
          {...inputColors}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.lead.fontSize,
    color: colors.text,
  },
  // A taller input would not fit above the keyboard, which would cover its last lines.
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
}));
