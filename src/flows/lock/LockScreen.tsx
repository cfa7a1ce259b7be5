import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useBackPress } from '../../components/overlays/useBackPress';
import { AppMark } from '../../components/primitives/AppMark';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useLocalization } from '../../i18n/localization';
import { useLockState } from './lockContext';
import { METHOD_ICONS } from './methodIcons';

export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useLocalization();
  const method = useLockState((state) => state.method);
  const isPromptOpen = useLockState((state) => state.isPromptOpen);
  const hasPromptFailed = useLockState((state) => state.hasPromptFailed);
  const message = t(hasPromptFailed ? 'lock.unlockFailed' : 'lock.message');

  // Consuming the press keeps it from the navigator beneath.
  useBackPress(() => undefined);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (hasPromptFailed) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [hasPromptFailed, message]);

  const unlockButton = (
    <Button
      label={t(hasPromptFailed ? 'common.retry' : 'lock.unlock')}
      icon={METHOD_ICONS[method ?? 'none']}
      isBusy={isPromptOpen}
      onPress={onUnlock}
    />
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen footer={unlockButton}>
        <ScrollContent isCentered>
          <View style={styles.content}>
            <AppMark size={84} />
            <EmptyState title={t('lock.title')} message={message} />
          </View>
        </ScrollContent>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
});
