import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { IsoDate } from '../../domain/dates/dateSchemas';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { useIsContentHidden } from '../overlays/contentVisibility';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useFieldStyles } from './useFieldStyles';

interface DateFieldProps {
  /** For screen readers. A `Section` around the field shows the visible label. */
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  minimumDate?: IsoDate;
  error?: string;
}

export function DateField({ label, value, onChange, minimumDate, error }: DateFieldProps) {
  const { DatePicker } = useServices();
  const { language, formatDate } = useLocalization();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isHidden = useIsContentHidden();
  const dateText = formatDate(value, 'full');

  return (
    <View style={fieldStyles.field}>
      <Pressable
        label={`${label}, ${dateText}`}
        aria-expanded={isPickerOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(!isPickerOpen);
        }}
        style={[
          fieldStyles.frame,
          isPickerOpen && fieldStyles.focused,
          error !== undefined && fieldStyles.invalid,
        ]}
      >
        <Text variant="lead" style={styles.date}>
          {dateText}
        </Text>
        <Icon name="calendar-outline" size={22} color="muted" />
      </Pressable>
      <FieldError message={error} />
      {/* Android's picker is a native dialog, which would stay above the lock screen. */}
      {isPickerOpen && !isHidden && (
        <DatePicker
          minimumDate={minimumDate}
          value={value}
          language={language}
          accentColor={colors.primaryFill}
          onSelect={onChange}
          onDismiss={() => {
            setIsPickerOpen(false);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  date: { flex: 1, paddingVertical: spacing.sm },
});
