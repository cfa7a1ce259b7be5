import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { ServiceGridRow, splitIntoGridRows } from '../../components/subscriptions/ServiceGridRow';
import { useLocalization } from '../../i18n/localization';
import { selectCatalog } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useTheme } from '../../theme/theme';
import { PermissionNotice } from './notices/PermissionNotice';
import { TotalCard } from './TotalCard';

export function EmptyHome() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const popularServices = useAppStore(selectCatalog).services.filter(({ isPopular }) => isPopular);
  const gridRows = splitIntoGridRows(popularServices, useTheme());

  return (
    <ScrollContent>
      <TotalCard />
      <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
        <View>
          {gridRows.map((services, rowIndex) => (
            <ServiceGridRow
              key={rowIndex}
              services={services}
              onSelect={(serviceId) => navigation.navigate('AddPlan', { serviceId })}
            />
          ))}
          <Button
            label={t('home.browseServices')}
            variant="secondary"
            onPress={() => navigation.navigate('AddService')}
          />
        </View>
      </EmptyState>
      <PermissionNotice />
    </ScrollContent>
  );
}
