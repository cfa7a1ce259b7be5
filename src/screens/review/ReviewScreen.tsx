import { TabScreen } from '../../components/layout/TabScreen';
import { useLocalization } from '../../i18n/localization';

export function ReviewScreen() {
  const { t } = useLocalization();
  return <TabScreen title={t('app.tabs.Review')}>{null}</TabScreen>;
}
