import type { Language } from '../../domain/settings/settingsSchema';
import type { Localization } from '../../i18n/localization';
import type { AppServices } from '../../services/AppServices';
import type { AppStore } from '../../store/createAppStore';
import { selectIsStorageReadable } from '../../store/selectors/stateSelectors';
import { applyDevicePlan } from './applyDevicePlan';
import { attemptCall } from './attemptCall';
import { buildDevicePlan } from './buildDevicePlan';
import { buildNotificationLabels } from './notificationTexts';

export function createNotificationSynchronizer(
  { notifications, clock }: Pick<AppServices, 'notifications' | 'clock'>,
  store: AppStore,
) {
  let lastRun = Promise.resolve();
  let registeredLanguage: Language | null = null;
  let appliedPlanJson: string | null = null;
  let isDeviceCheckDue = true;

  async function registerLabels(localization: Localization): Promise<void> {
    if (registeredLanguage !== localization.language) {
      await notifications.registerLabels(buildNotificationLabels(localization));
      registeredLanguage = localization.language;
    }
  }

  async function readPermission(): Promise<void> {
    store.actions.setNotificationPermission(await notifications.getPermissionStatus());
  }

  async function runSync(localization: Localization): Promise<void> {
    // The data is empty only because it cannot be read, so the pending reminders must stay.
    if (!selectIsStorageReadable(store.getState())) {
      return;
    }
    await attemptCall(() => registerLabels(localization));
    if (isDeviceCheckDue) {
      isDeviceCheckDue = false;
      appliedPlanJson = null;
      await attemptCall(readPermission);
    }

    const state = store.getState();
    const now = clock.getNow();
    const plan = buildDevicePlan(state, localization, now);
    const planJson = JSON.stringify(plan);
    if (planJson !== appliedPlanJson) {
      appliedPlanJson = planJson;
      const update = await applyDevicePlan({ notifications, plan, data: state.data, now });
      store.actions.updateScheduledNotifications(update);
    }
  }

  return {
    /** Makes the next run read the permission and the device, even if the plan is unchanged. */
    requestDeviceCheck(): void {
      isDeviceCheckDue = true;
    },

    /** Runs after every earlier run has ended. It never rejects. */
    syncNotifications(localization: Localization): Promise<void> {
      lastRun = lastRun.then(async () => {
        await attemptCall(() => runSync(localization));
      });
      return lastRun;
    },
  };
}
