import { TabScreen } from '../../components/layout/TabScreen';
import { useLocalization } from '../../i18n/localization';

export function HistoryScreen() {
  const { t } = useLocalization();
  return <TabScreen title={t('app.tabs.History')}>{null}</TabScreen>;
}
