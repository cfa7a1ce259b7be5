import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/primitives/IconButton';
import { TextField } from '../../components/primitives/TextField';
import { useLocalization } from '../../i18n/localization';
import { spacing } from '../../theme/tokens';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps) {
  const { t } = useLocalization();
  return (
    <TextField
      role="searchbox"
      label={t('addService.search')}
      placeholder={t('addService.search')}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              variant="plain"
              icon="close-circle"
              label={t('addService.clearSearch')}
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
