import { useNavigation } from '@react-navigation/native';

import { Section } from '../../components/layout/Section';
import { ListGroup } from '../../components/primitives/ListGroup';
import { ListRow } from '../../components/primitives/ListRow';
import { settingsSchema } from '../../domain/settings/settingsSchema';
import { useLocalization } from '../../i18n/localization';
import { selectIsPlus, selectSettings } from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { ChoiceRow } from './ChoiceRow';
import { PlusFeatureRow } from './PlusFeatureRow';
import { SettingIcon } from './SettingIcon';

export function DisplaySection() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const settings = useAppStore(selectSettings);
  const isPlus = useAppStore(selectIsPlus);
  const { updateSettings } = useAppActions();
  const appearanceRowProps = {
    leading: <SettingIcon name="palette-outline" />,
    title: t('settings.appearance'),
    onPress: () => navigation.navigate('Appearance'),
  };

  return (
    <Section title={t('settings.display')}>
      <ListGroup>
        <ChoiceRow
          icon="translate"
          label={t('settings.language')}
          options={settingsSchema.shape.language.options}
          getOptionLabel={(language) => t(`settings.languages.${language}`)}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
        <ChoiceRow
          icon="theme-light-dark"
          label={t('settings.colorScheme')}
          options={settingsSchema.shape.colorScheme.options}
          getOptionLabel={(colorScheme) => t(`settings.colorSchemes.${colorScheme}`)}
          value={settings.colorScheme}
          onChange={(colorScheme) => updateSettings({ colorScheme })}
        />
        {isPlus ? (
          <ListRow {...appearanceRowProps} titleVariant="rowLabel" hasChevron />
        ) : (
          <PlusFeatureRow {...appearanceRowProps} />
        )}
      </ListGroup>
    </Section>
  );
}
