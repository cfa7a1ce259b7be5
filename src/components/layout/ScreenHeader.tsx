import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocalization } from '../../i18n/localization';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../primitives/IconButton';
import { HeaderBar } from './HeaderBar';

interface ScreenHeaderProps {
  title?: string;
  /** Shown between the back button and the title, unless large text needs the width. */
  logo?: ReactNode;
  actions?: ReactNode;
}

/** The header of a stacked screen, with its back button. */
export function ScreenHeader({ title, logo, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { isStacked } = useTheme();
  return (
    <HeaderBar
      title={title}
      titleVariant="title"
      actions={actions}
      leading={
        <>
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => {
              navigation.goBack();
            }}
          />
          {!isStacked && logo}
        </>
      }
    />
  );
}
