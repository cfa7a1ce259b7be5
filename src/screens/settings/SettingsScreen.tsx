import { TabScreen } from '../../components/layout/TabScreen';
import { useLocalization } from '../../i18n/localization';

export function SettingsScreen() {
  const { t } = useLocalization();
  return <TabScreen title={t('app.tabs.Settings')}>{null}</TabScreen>;
}
