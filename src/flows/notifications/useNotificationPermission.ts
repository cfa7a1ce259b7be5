import { useServices } from '../../services/useServices';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { useRunWithoutLocking } from '../lock/useRunWithoutLocking';

export function useNotificationPermission() {
  const { notifications, links } = useServices();
  const { setNotificationPermission } = useAppActions();
  const runWithoutLocking = useRunWithoutLocking();
  const permission = useAppStore((state) => state.notificationPermission);

  /** Shows the system prompt. A failed request counts as a denial, which Home then explains. */
  async function requestPermission(): Promise<void> {
    const result = await runWithoutLocking(notifications.requestPermission).catch(
      () => 'denied' as const,
    );
    setNotificationPermission(result);
  }

  /** Shows the system prompt while the system still allows it, and otherwise its settings. */
  function enableNotifications(): void {
    void (permission === 'notDetermined' ? requestPermission() : links.openSystemSettings());
  }

  return {
    isPermissionMissing: permission === 'denied' || permission === 'notDetermined',
    requestPermission,
    enableNotifications,
  };
}
