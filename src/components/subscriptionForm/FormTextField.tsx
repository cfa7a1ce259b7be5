import { type TextInputProps, View } from 'react-native';

import { Section } from '../layout/Section';
import { TextField } from '../primitives/TextField';
import { useRevealOnFocus } from './FormScrollView';
import { useFormField } from './useFormField';

interface FormTextFieldProps extends Omit<TextInputProps, 'style'> {
  name: 'name' | 'cancelUrl';
  label: string;
}

export function FormTextField({ name, label, ...inputProps }: FormTextFieldProps) {
  const { value, setValue, registerInput, error } = useFormField(name);
  const { containerRef, focusProps } = useRevealOnFocus();
  return (
    <View ref={containerRef} collapsable={false}>
      <Section title={label}>
        <TextField
          {...inputProps}
          {...focusProps}
          ref={registerInput}
          label={label}
          value={value}
          onChangeText={setValue}
          error={error}
          returnKeyType="done"
        />
      </Section>
    </View>
  );
}
