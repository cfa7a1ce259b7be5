import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { getTapTarget } from '../../domain/notifications/getTapTarget';
import type { RootStackParamList } from '../../navigation/routes';
import type { OpenedNotification } from '../../services/NotificationService';
import { useServices } from '../../services/useServices';
import { selectSubscription } from '../../store/selectors/subscriptionSelectors';
import { useAppStoreApi } from '../../store/useAppStore';
import { useFlowStore } from '../flowStore';
import { useAnswerToast } from '../usage/useAnswerToast';

const FORM_ROUTE_NAMES = new Set<string>([
  'AddPlan',
  'ManualEntry',
  'EditSubscription',
] satisfies (keyof RootStackParamList)[]);

/** Returns a function that acts on a tap. An open form stays in the stack, with its input. */
export function useOpenTap(): (tap: OpenedNotification) => void {
  const navigation = useNavigation();
  const store = useAppStoreApi();
  const { haptics } = useServices();
  const openSheet = useFlowStore((state) => state.openSheet);
  const closeSheet = useFlowStore((state) => state.closeSheet);
  const showAnswerToast = useAnswerToast();

  function openHome() {
    const routes = navigation.getState()?.routes ?? [];
    if (!routes.some(({ name }) => FORM_ROUTE_NAMES.has(name))) {
      closeSheet();
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }

  function openQuestion(subscriptionId: string, { answer }: OpenedNotification) {
    if (answer !== null && store.actions.answerUsage(subscriptionId, answer)) {
      haptics.playLightImpact();
      showAnswerToast([subscriptionId]);
    } else {
      openSheet({ kind: 'usage', subscriptionIds: [subscriptionId] });
    }
  }

  return (tap) => {
    const state = store.getState();
    const subscription =
      tap.subscriptionId === null ? null : selectSubscription(state, tap.subscriptionId);
    const target = getTapTarget(tap, subscription, state.today);
    Keyboard.dismiss();

    switch (target.kind) {
      case 'usageSheet':
        openQuestion(target.subscriptionId, tap);
        break;
      case 'trialSheet':
        openSheet({ kind: 'trial', subscriptionId: target.subscriptionId });
        break;
      case 'detail':
        closeSheet();
        navigation.dispatch(
          StackActions.push('SubscriptionDetail', { subscriptionId: target.subscriptionId }),
        );
        break;
      case 'home':
        openHome();
    }
  };
}
