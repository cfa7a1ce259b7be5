import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlusFeature } from '../services/AdService';

export type TabName = 'Home' | 'Review' | 'History' | 'Settings';

export type TabParamList = Record<TabName, undefined>;

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddService: undefined;
  AddPlan: { serviceId: string };
  ManualEntry: { name: string } | undefined;
  EditSubscription: { subscriptionId: string; focusedField?: 'cancelUrl' };
  SubscriptionDetail: { subscriptionId: string };
  Calendar: undefined;
  Budget: undefined;
  Paywall: { feature: PlusFeature } | undefined;
  Appearance: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
