import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN } from '../../components/layout/contentColumn';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/primitives/Button';
import type { CategoryFilter } from '../../domain/catalog/browseCatalog';
import { useLocalization } from '../../i18n/localization';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { CategoryChips } from './CategoryChips';
import { SearchField } from './SearchField';
import { ServiceGrid } from './ServiceGrid';

export function AddServiceScreen({ navigation }: RootScreenProps<'AddService'>) {
  const { t } = useLocalization();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const query = searchText.trim();

  const openAddPlan = useCallback(
    (serviceId: string) => {
      Keyboard.dismiss();
      navigation.navigate('AddPlan', { serviceId });
    },
    [navigation],
  );

  const openManualEntry = useCallback(
    (name: string) => {
      Keyboard.dismiss();
      navigation.navigate('ManualEntry', { name });
    },
    [navigation],
  );

  return (
    <Screen
      header={<ScreenHeader title={t('app.addSubscription')} />}
      footer={
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('addService.notListed')}
          onPress={() => openManualEntry(query)}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField value={searchText} onChangeText={setSearchText} />
        {query === '' && <CategoryChips value={filter} onChange={setFilter} />}
      </View>
      <ServiceGrid
        query={query}
        filter={filter}
        onSelect={openAddPlan}
        onAddManually={openManualEntry}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { ...CONTENT_COLUMN, gap: spacing.sm, paddingVertical: spacing.xs },
});
