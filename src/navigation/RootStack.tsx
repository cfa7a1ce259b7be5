import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AboutScreen } from '../screens/about/AboutScreen';
import { AddPlanScreen } from '../screens/addPlan/AddPlanScreen';
import { AddServiceScreen } from '../screens/addService/AddServiceScreen';
import { AppearanceScreen } from '../screens/appearance/AppearanceScreen';
import { BudgetScreen } from '../screens/budget/BudgetScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { EditSubscriptionScreen } from '../screens/editSubscription/EditSubscriptionScreen';
import { ManualEntryScreen } from '../screens/manualEntry/ManualEntryScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SubscriptionDetailScreen } from '../screens/subscriptionDetail/SubscriptionDetailScreen';
import { useAppStore } from '../store/useAppStore';
import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  const isOnboardingComplete = useAppStore((state) => state.data.settings.isOnboardingComplete);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboardingComplete ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="AddService" component={AddServiceScreen} />
          <Stack.Screen name="AddPlan" component={AddPlanScreen} />
          <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
          <Stack.Screen name="EditSubscription" component={EditSubscriptionScreen} />
          <Stack.Screen name="Calendar" component={CalendarScreen} />
          <Stack.Screen name="Budget" component={BudgetScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="SubscriptionDetail" component={SubscriptionDetailScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
