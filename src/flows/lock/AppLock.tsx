import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentHiddenContext } from '../../components/overlays/contentVisibility';
import { useOverlayActions } from '../../components/overlays/overlayStore';
import { useLocalization } from '../../i18n/localization';
import type { AppState } from '../../services/AppStateService';
import { useServices } from '../../services/useServices';
import { selectIsLockEnabled } from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore, useAppStoreApi } from '../../store/useAppStore';
import { createLockController, type UnlockOptions } from './createLockController';
import { LockContext, useLockController } from './lockContext';
import { LockScreen } from './LockScreen';
import { useIsLocked } from './useIsLocked';

/** Covers `children` with the lock screen while the app is locked. They stay mounted. */
export function AppLock({ children }: { children: ReactNode }) {
  const services = useServices();
  const appStore = useAppStoreApi();
  const isLockEnabled = useAppStore(selectIsLockEnabled);
  const [controller] = useState(() =>
    createLockController({
      services,
      getIsLockEnabled: () => selectIsLockEnabled(appStore.getState()),
    }),
  );

  useEffect(() => {
    services.privacyOverlay.setEnabled(isLockEnabled);
  }, [services, isLockEnabled]);

  return (
    <LockContext value={controller}>
      <LockOverlay>{children}</LockOverlay>
    </LockContext>
  );
}

function LockOverlay({ children }: { children: ReactNode }) {
  const { appState } = useServices();
  const controller = useLockController();
  const isLocked = useIsLocked();
  const unlockOptions = useUnlockOptions();

  const handleAppState = useEffectEvent((state: AppState) => {
    void controller.handleAppState(state, unlockOptions);
  });

  useEffect(() => {
    handleAppState(appState.getState());
    return appState.onChange((state) => handleAppState(state));
  }, [appState]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <ContentHiddenContext value={isLocked}>{children}</ContentHiddenContext>
      </View>
      {isLocked && <LockScreen onUnlock={() => void controller.retryUnlock(unlockOptions)} />}
    </>
  );
}

function useUnlockOptions(): UnlockOptions {
  const { t } = useLocalization();
  const { updateSettings } = useAppActions();
  const { showDialog } = useOverlayActions();

  return {
    promptTitle: t('lock.unlockPrompt'),
    onPasscodeRemoved() {
      if (updateSettings({ lockEnabled: false })) {
        showDialog({
          title: t('lock.turnedOffTitle'),
          message: t('lock.turnedOffMessage'),
          actions: [{ label: t('common.ok') }],
        });
      }
    },
  };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would discard native state, such as scroll offsets.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
