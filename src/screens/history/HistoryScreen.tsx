import { useNavigation } from '@react-navigation/native';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useLocalization } from '../../i18n/localization';
import { selectMonthSeries, selectReviewEvents } from '../../store/selectors/historySelectors';
import { useAppStore } from '../../store/useAppStore';
import { HistoryList } from './HistoryList';

export function HistoryScreen() {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const hasHistory = useAppStore(
    (state) => selectMonthSeries(state).length > 0 || selectReviewEvents(state).length > 0,
  );

  return (
    <TabScreen title={t('app.tabs.History')}>
      {hasHistory ? (
        <HistoryList />
      ) : (
        <ScrollContent isCentered>
          <EmptyState
            icon="chart-bar"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          >
            <Button
              icon="plus"
              label={t('app.addSubscription')}
              onPress={() => navigation.navigate('AddService')}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </TabScreen>
  );
}
