import { useNavigation } from '@react-navigation/native';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { TabScreen } from '../../components/layout/TabScreen';
import { ListGroup } from '../../components/primitives/ListGroup';
import { ListRow } from '../../components/primitives/ListRow';
import { SegmentedControl } from '../../components/primitives/SegmentedControl';
import { statusSchema } from '../../domain/settings/settingsSchema';
import { useLocalization } from '../../i18n/localization';
import { selectStatus } from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
import { NotificationSection } from './NotificationSection';
import { PlusCard } from './PlusCard';
import { PrivacySection } from './PrivacySection';
import { SettingIcon } from './SettingIcon';

export function SettingsScreen() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const selectedStatus = useAppStore(selectStatus);
  const { updateSettings } = useAppActions();

  return (
    <TabScreen title={t('app.tabs.Settings')}>
      <ScrollContent>
        <PlusCard />
        <Section title={t('settings.status')}>
          <SegmentedControl
            label={t('settings.status')}
            options={statusSchema.options}
            getOptionLabel={(status) => t(`common.status.${status}`)}
            value={selectedStatus}
            onChange={(status) => updateSettings({ status })}
          />
        </Section>
        <NotificationSection />
        <PrivacySection />
        <DataSection />
        <DisplaySection />
        <Section title={t('settings.app')}>
          <ListGroup>
            <ListRow
              leading={<SettingIcon name="information-outline" />}
              title={t('settings.about')}
              titleVariant="rowLabel"
              subtitle={t('settings.aboutHint')}
              hasChevron
              onPress={() => navigation.navigate('About')}
            />
          </ListGroup>
        </Section>
      </ScrollContent>
    </TabScreen>
  );
}
