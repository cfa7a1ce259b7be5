import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Card } from '../../components/primitives/Card';
import { IconBadge } from '../../components/primitives/IconBadge';
import { IconButton } from '../../components/primitives/IconButton';
import { SwitchRow } from '../../components/primitives/SwitchRow';
import { FormScrollView } from '../../components/subscriptionForm/FormScrollView';
import { isTrial } from '../../domain/subscriptions/trials';
import { TrialNotice } from '../../flows/trial/TrialNotice';
import { useLocalization } from '../../i18n/localization';
import type { RootScreenProps } from '../../navigation/routes';
import { selectSubscription } from '../../store/selectors/subscriptionSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { CancellationActions } from './CancellationActions';
import { DeleteButton } from './DeleteButton';
import { NoteSection } from './NoteSection';
import { PriceHistorySection } from './PriceHistorySection';
import { SuggestionSection } from './SuggestionSection';
import { SummaryCard } from './SummaryCard';
import { UsageSection } from './UsageSection';

export function SubscriptionDetailScreen({
  navigation,
  route,
}: RootScreenProps<'SubscriptionDetail'>) {
  const { subscriptionId } = route.params;
  const { t } = useLocalization();
  const { setKeep } = useAppActions();
  const storedSubscription = useAppStore((state) => selectSubscription(state, subscriptionId));
  const isDeleted = storedSubscription === null;

  // A deleted subscription stays on the screen while the screen slides away.
  const [subscription, setSubscription] = useState(storedSubscription);
  if (!isDeleted && storedSubscription !== subscription) {
    setSubscription(storedSubscription);
  }

  // `goBack` pops the top screen, so a covered screen waits until it has the focus.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.goBack();
      }
    }, [isDeleted, navigation]),
  );

  if (subscription === null) {
    return null;
  }
  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('EditSubscription', { subscriptionId })}
    />
  );

  return (
    <Screen header={<ScreenHeader actions={editButton} />}>
      <FormScrollView>
        <SummaryCard subscription={subscription} />
        {isTrial(subscription) && <TrialNotice trial={subscription} />}
        <UsageSection subscription={subscription} />
        <SuggestionSection subscriptionId={subscriptionId} />
        <PriceHistorySection subscription={subscription} />
        {subscription.cancelDate === null && (
          <Card isPadded={false}>
            <SwitchRow
              leading={<IconBadge name="pin-outline" />}
              title={t('detail.keepTitle')}
              subtitle={t('detail.keepMessage')}
              isOn={subscription.keep}
              onChange={(keep) => setKeep(subscriptionId, keep)}
            />
          </Card>
        )}
        <CancellationActions subscription={subscription} />
        <NoteSection subscription={subscription} />
        <DeleteButton subscription={subscription} />
      </FormScrollView>
    </Screen>
  );
}
