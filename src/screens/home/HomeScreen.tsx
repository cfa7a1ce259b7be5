import { TabScreen } from '../../components/layout/TabScreen';
import { useLocalization } from '../../i18n/localization';

export function HomeScreen() {
  const { t } = useLocalization();
  return <TabScreen title={t('app.tabs.Home')}>{null}</TabScreen>;
}
