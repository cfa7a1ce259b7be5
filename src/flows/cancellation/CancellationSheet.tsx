import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/primitives/Button';
import { ProgressBar } from '../../components/primitives/ProgressBar';
import { Text } from '../../components/primitives/Text';
import { ServiceLogo } from '../../components/subscriptions/ServiceLogo';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import { getCancellationPage } from '../../domain/subscriptions/cancellation';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { selectCatalog } from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';
import { useFlowStore, useFlowStoreApi } from '../flowStore';
import { useOpenLink } from '../useOpenLink';
import { CancelDateForm } from './CancelDateForm';
import { useOpenCancellationPage } from './useOpenCancellationPage';

type CancellationStep = 'ready' | 'question' | 'noPage' | 'openFailed' | 'mark';

interface CancellationSheetProps {
  subscription: Subscription;
  isPageOpened: boolean;
  /** The 1-based position of `subscription` among `totalCount` cancellations. */
  position: number;
  totalCount: number;
  onMarked: () => void;
  onSkip: () => void;
  onStop: () => void;
}

export function CancellationSheet(props: CancellationSheetProps) {
  const { subscription, isPageOpened, position, totalCount, onMarked, onSkip, onStop } = props;
  const subscriptionId = subscription.id;
  const navigation = useNavigation();
  const { t } = useLocalization();
  const name = useDisplayNames().getName(subscription);
  const { markCancellationPageOpened } = useAppActions();
  const flowStore = useFlowStoreApi();
  const openLink = useOpenLink();
  const openCancellationPage = useOpenCancellationPage();
  const failedUrl = useFlowStore((state) => state.failedCancellationUrl);
  const { url, officialUrl } = getCancellationPage(subscription, useAppStore(selectCatalog));
  // The subscription that the user chose to mark cancelled without opening a page.
  const [markingId, setMarkingId] = useState<string | null>(null);
  // Part of the sheet's `stepKey`, so that a double tap opens the page once.
  const [openAttemptCount, setOpenAttemptCount] = useState(0);

  function getStep(): CancellationStep {
    if (markingId === subscriptionId) {
      return 'mark';
    }
    if (url !== null && url === failedUrl) {
      return 'openFailed';
    }
    if (isPageOpened) {
      return 'question';
    }
    return url === null ? 'noPage' : 'ready';
  }

  async function openOfficialSite() {
    if (officialUrl !== null && (await openLink(officialUrl))) {
      flowStore.setState({ failedCancellationUrl: null });
      markCancellationPageOpened(subscriptionId);
    }
  }

  function openPage() {
    setOpenAttemptCount(openAttemptCount + 1);
    void (url === null ? openOfficialSite() : openCancellationPage(subscriptionId));
  }

  function editUrl() {
    flowStore.setState({ failedCancellationUrl: null });
    navigation.navigate('EditSubscription', { subscriptionId, focusedField: 'cancelUrl' });
  }

  const step = getStep();
  const skipLabel = totalCount > 1 ? t('cancellation.skip') : t('common.notNow');

  return (
    <Sheet
      stepKey={`${subscriptionId}:${step}:${openAttemptCount}`}
      illustration={
        <>
          {totalCount > 1 && (
            <View style={styles.progress}>
              <Text variant="label" color="muted" isCentered>
                {t('cancellation.progress', { position, totalCount })}
              </Text>
              <ProgressBar fraction={position / totalCount} />
            </View>
          )}
          <ServiceLogo source={subscription} size={56} />
        </>
      }
      title={t(`cancellation.${step}.title`, { name })}
      message={t(`cancellation.${step}.message`, { name })}
      onClose={onStop}
    >
      {step === 'ready' && (
        <Button label={t('cancellation.openPage')} icon="open-in-new" onPress={openPage} />
      )}
      {(step === 'question' || step === 'mark') && (
        <CancelDateForm
          key={subscriptionId}
          subscription={subscription}
          submitLabel={t(step === 'mark' ? 'cancellation.markCancelled' : 'cancellation.confirm')}
          onSaved={onMarked}
        />
      )}
      {step === 'question' && (
        <Button
          label={t('cancellation.openAgain')}
          variant="secondary"
          icon="open-in-new"
          onPress={openPage}
        />
      )}
      {(step === 'noPage' || step === 'openFailed') && (
        <>
          {officialUrl !== null && (
            <Button
              label={t('cancellation.openOfficialSite')}
              icon="open-in-new"
              onPress={() => void openOfficialSite()}
            />
          )}
          <Button
            label={t(url === null ? 'cancellation.addUrl' : 'cancellation.editUrl')}
            variant={officialUrl === null ? 'primary' : 'secondary'}
            icon="link-variant"
            onPress={editUrl}
          />
          <Button
            label={t('cancellation.markCancelled')}
            variant="secondary"
            icon="check"
            onPress={() => setMarkingId(subscriptionId)}
          />
        </>
      )}
      <View style={styles.exitActions}>
        <Button
          label={step === 'question' ? t('cancellation.deny') : skipLabel}
          variant="mutedText"
          onPress={onSkip}
        />
        {position < totalCount && (
          <Button label={t('cancellation.stop')} variant="mutedText" onPress={onStop} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: spacing.sm, marginBottom: spacing.md },
  exitActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
