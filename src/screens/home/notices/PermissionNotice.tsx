import { IconBadge } from '../../../components/primitives/IconBadge';
import { NoticeCard } from '../../../components/primitives/NoticeCard';
import { useNotificationPermission } from '../../../flows/notifications/useNotificationPermission';
import { useLocalization } from '../../../i18n/localization';
import { selectIsPlus, selectSettings } from '../../../store/selectors/stateSelectors';
import { useAppStore } from '../../../store/useAppStore';

export function PermissionNotice() {
  const { t } = useLocalization();
  const { isPermissionMissing, enableNotifications } = useNotificationPermission();
  // A user who has turned every reminder off in Settings has no use for the permission.
  const isAnyReminderOn = useAppStore((state) => {
    const { usage, trial, cancelReminder, priceRise } = selectSettings(state).notify;
    return usage || trial || (selectIsPlus(state) && (cancelReminder || priceRise));
  });

  if (!isPermissionMissing || !isAnyReminderOn) {
    return null;
  }
  return (
    <NoticeCard
      leading={<IconBadge name="bell-off-outline" tone="warning" />}
      title={t('home.notices.permissionTitle')}
      message={t('home.notices.permissionMessage')}
      actionLabel={t('home.notices.permissionAction')}
      onPress={enableNotifications}
    />
  );
}
