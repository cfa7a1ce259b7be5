import { StyleSheet, View } from 'react-native';

import { HeaderBar } from '../../components/layout/HeaderBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppMark } from '../../components/primitives/AppMark';
import { Button } from '../../components/primitives/Button';
import { IconButton } from '../../components/primitives/IconButton';
import { Text } from '../../components/primitives/Text';
import { useLocalization } from '../../i18n/localization';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { FeatureList } from './FeatureList';
import { PurchaseActions } from './PurchaseActions';
import { usePaywall } from './usePaywall';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const { t } = useLocalization();
  const { isPlus, controller } = usePaywall();
  const closePaywall = () => navigation.goBack();
  const closeButton = <IconButton icon="close" label={t('common.close')} onPress={closePaywall} />;

  return (
    <Screen
      header={<HeaderBar actions={closeButton} />}
      footer={
        isPlus ? (
          <Button label={t('common.done')} onPress={closePaywall} />
        ) : (
          <PurchaseActions controller={controller} onClose={closePaywall} />
        )
      }
    >
      <ScrollContent>
        <View style={styles.hero}>
          <AppMark size={76} />
          <Text role="heading" variant="screenTitle" isCentered>
            {t('paywall.title')}
          </Text>
          <Text variant="lead" color="secondary" isCentered>
            {t(isPlus ? 'paywall.owned' : 'paywall.offer')}
          </Text>
        </View>
        <FeatureList highlightedFeature={route.params?.feature} isOwned={isPlus} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
});
