import { useNavigation } from '@react-navigation/native';

import { Section } from '../../components/layout/Section';
import type { IconName } from '../../components/primitives/Icon';
import { ListGroup } from '../../components/primitives/ListGroup';
import { NoticeCard } from '../../components/primitives/NoticeCard';
import { SwitchRow } from '../../components/primitives/SwitchRow';
import type { Settings } from '../../domain/settings/settingsSchema';
import { useNotificationPermission } from '../../flows/notifications/useNotificationPermission';
import { useLocalization } from '../../i18n/localization';
import type { PlusFeature } from '../../services/AdService';
import { selectIsPlus, selectSettings } from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { PlusFeatureRow } from './PlusFeatureRow';
import { SettingIcon } from './SettingIcon';

interface NotificationToggle {
  setting: keyof Settings['notify'];
  icon: IconName;
  plusFeature?: PlusFeature;
}

const TOGGLES: NotificationToggle[] = [
  { setting: 'usage', icon: 'message-question-outline' },
  { setting: 'trial', icon: 'timer-sand' },
  { setting: 'cancelReminder', icon: 'bell-ring-outline', plusFeature: 'cancelReminder' },
  { setting: 'priceRise', icon: 'trending-up', plusFeature: 'priceAlerts' },
];

export function NotificationSection() {
  const { t } = useLocalization();
  const { isPermissionMissing, enableNotifications } = useNotificationPermission();

  return (
    <Section title={t('settings.notifications')}>
      {isPermissionMissing && (
        <NoticeCard
          isUrgent
          leading={<SettingIcon name="bell-off-outline" tone="warning" />}
          title={t('settings.permissionTitle')}
          message={t('settings.permissionMessage')}
          actionLabel={t('settings.permissionAction')}
          onPress={enableNotifications}
        />
      )}
      <ListGroup>
        {TOGGLES.map((toggle) => (
          <NotificationRow key={toggle.setting} {...toggle} />
        ))}
      </ListGroup>
    </Section>
  );
}

function NotificationRow({ setting, icon, plusFeature }: NotificationToggle) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { notify } = useAppStore(selectSettings);
  const isPlus = useAppStore(selectIsPlus);
  const { updateSettings } = useAppActions();
  const rowProps = {
    leading: <SettingIcon name={icon} />,
    title: t(`settings.notify.${setting}`),
    subtitle: t(`settings.notifyHint.${setting}`),
  };

  return plusFeature && !isPlus ? (
    <PlusFeatureRow
      {...rowProps}
      onPress={() => navigation.navigate('Paywall', { feature: plusFeature })}
    />
  ) : (
    <SwitchRow
      {...rowProps}
      isOn={notify[setting]}
      onChange={(isOn) => updateSettings({ notify: { ...notify, [setting]: isOn } })}
    />
  );
}
