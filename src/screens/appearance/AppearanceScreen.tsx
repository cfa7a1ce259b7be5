import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppMark } from '../../components/primitives/AppMark';
import { Button } from '../../components/primitives/Button';
import { Text } from '../../components/primitives/Text';
import { useLocalization } from '../../i18n/localization';
import { AccentPicker, OPTION_SIZE } from './AccentPicker';
import { ColorSwatch } from './ColorSwatch';
import { ThemePreview } from './ThemePreview';
import { useAppearance } from './useAppearance';

export function AppearanceScreen() {
  const { t } = useLocalization();
  const { isPlus, color, iconName, selectColor, selectIcon, openPaywall } = useAppearance();

  return (
    <Screen
      header={<ScreenHeader title={t('settings.appearance')} />}
      footer={!isPlus && <Button label={t('appearance.unlock')} onPress={openPaywall} />}
    >
      <ScrollContent>
        <ThemePreview accentColor={color} iconName={iconName} />
        {!isPlus && (
          <Text variant="detail" color="muted" isCentered>
            {t('appearance.previewHint')}
          </Text>
        )}
        <AccentPicker
          kind="color"
          value={color}
          onChange={selectColor}
          renderOption={(option) => <ColorSwatch accentColor={option} size={OPTION_SIZE} />}
        />
        <AccentPicker
          kind="icon"
          value={iconName}
          isLocked={!isPlus}
          onChange={selectIcon}
          renderOption={(option) => <AppMark accentColor={option} size={OPTION_SIZE} />}
        />
      </ScrollContent>
    </Screen>
  );
}
