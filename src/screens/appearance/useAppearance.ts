import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useOverlayActions } from '../../components/overlays/overlayStore';
import { type AccentColor, DEFAULT_SETTINGS } from '../../domain/settings/settingsSchema';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { selectIsPlus, selectSettings } from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';

export function useAppearance() {
  const { t } = useLocalization();
  const { appIcon, haptics } = useServices();
  const navigation = useNavigation();
  const { updateSettings } = useAppActions();
  const { showDialog } = useOverlayActions();
  const settings = useAppStore(selectSettings);
  const isPlus = useAppStore(selectIsPlus);
  const [previewColor, setPreviewColor] = useState(DEFAULT_SETTINGS.themeColor);
  const { iconName } = isPlus ? settings : DEFAULT_SETTINGS;

  function selectColor(themeColor: AccentColor): void {
    if (!isPlus) {
      setPreviewColor(themeColor);
    } else if (updateSettings({ themeColor })) {
      haptics.playLightImpact();
    }
  }

  function openPaywall(): void {
    // `themeColor` has no effect without Plus, so the previewed colour applies on purchase.
    updateSettings({ themeColor: previewColor });
    navigation.navigate('Paywall', { feature: 'appearance' });
  }

  async function switchIcon(nextIconName: AccentColor): Promise<void> {
    // Saving comes first, because the switch may end the process.
    if (!updateSettings({ iconName: nextIconName })) {
      return;
    }
    haptics.playLightImpact();
    try {
      await appIcon.setIcon(nextIconName);
    } catch {
      updateSettings({ iconName });
      showDialog({
        title: t('appearance.refusedTitle'),
        message: t('appearance.refusedMessage'),
        actions: [{ label: t('common.ok') }],
      });
    }
  }

  function selectIcon(nextIconName: AccentColor): void {
    if (nextIconName === iconName) {
      return;
    }
    if (!isPlus) {
      openPaywall();
    } else if (appIcon.mayCloseAppOnChange) {
      showDialog({
        title: t('appearance.mayCloseTitle'),
        message: t('appearance.mayCloseMessage'),
        actions: [
          { label: t('appearance.changeIcon'), onPress: () => void switchIcon(nextIconName) },
          { label: t('common.notNow'), variant: 'mutedText' },
        ],
      });
    } else {
      void switchIcon(nextIconName);
    }
  }

  const color = isPlus ? settings.themeColor : previewColor;
  return { isPlus, color, iconName, selectColor, selectIcon, openPaywall };
}
