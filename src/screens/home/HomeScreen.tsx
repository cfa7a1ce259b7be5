import { useNavigation } from '@react-navigation/native';

import { TabScreen } from '../../components/layout/TabScreen';
import { IconButton } from '../../components/primitives/IconButton';
import { useLocalization } from '../../i18n/localization';
import { selectRecords, selectToday } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { AdBannerView } from './AdBannerView';
import { EmptyHome } from './EmptyHome';
import { SubscriptionList } from './SubscriptionList';
import { useAdBanner } from './useAdBanner';

export function HomeScreen() {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const title = formatDate(useAppStore(selectToday), 'month');
  const isEmpty = useAppStore((state) => selectRecords(state).length === 0);
  const banner = useAdBanner();

  return (
    <TabScreen
      title={title}
      dock={banner && <AdBannerView banner={banner} />}
      actions={
        !isEmpty && (
          <IconButton
            icon="calendar-month-outline"
            label={t('home.calendar')}
            onPress={() => navigation.navigate('Calendar')}
          />
        )
      }
    >
      {isEmpty ? <EmptyHome /> : <SubscriptionList />}
    </TabScreen>
  );
}
