import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppMark } from '../../components/primitives/AppMark';
import { Card } from '../../components/primitives/Card';
import { Icon } from '../../components/primitives/Icon';
import { ListRow } from '../../components/primitives/ListRow';
import { useLocalization } from '../../i18n/localization';
import { selectIsPlus } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

export function PlusCard() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  const isPlus = useAppStore(selectIsPlus);

  return (
    <Card variant="hero" isPadded={false} style={styles.card}>
      <ListRow
        leading={!isStacked && <AppMark size={44} />}
        title={t('settings.plusTitle')}
        subtitle={t(isPlus ? 'settings.plusOwned' : 'settings.plusOffer')}
        accessory={isPlus && <Icon name="check-decagram" size={24} color="primary" />}
        hasChevron={!isPlus}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs + 2 },
});
