import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { OverlayHost } from './components/overlays/OverlayHost';
import { createOverlayStore, OverlayContext } from './components/overlays/overlayStore';
import { Flows } from './flows/Flows';
import { createFlowStore, FlowContext } from './flows/flowStore';
import { AppLock } from './flows/lock/AppLock';
import { RecoveryGate } from './flows/recovery/RecoveryGate';
import { LocalizationProvider } from './i18n/LocalizationProvider';
import { RootStack } from './navigation/RootStack';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import type { AppServices } from './services/AppServices';
import { ServicesContext } from './services/useServices';
import { createAppStore } from './store/createAppStore';
import { AppStoreContext } from './store/useAppStore';
import { DeviceSync } from './sync/DeviceSync';
import { ThemeProvider } from './theme/ThemeProvider';

export function App({ services }: { services: AppServices }) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary>
        <DeviceSync />
        <UiStateProviders>
          <AppLock>
            <ThemedNavigationContainer>
              <OverlayHost>
                <RecoveryGate>
                  <RootStack />
                </RecoveryGate>
                <Flows />
              </OverlayHost>
            </ThemedNavigationContainer>
          </AppLock>
        </UiStateProviders>
      </ErrorBoundary>
    </AppProviders>
  );
}

function AppProviders({ services, children }: { services: AppServices; children: ReactNode }) {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <AppStoreContext value={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <LocalizationProvider>
              <ThemeProvider>{children}</ThemeProvider>
            </LocalizationProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppStoreContext>
    </ServicesContext>
  );
}

/** Sits below the error boundary, so that a retry closes the sheet or dialog that failed. */
function UiStateProviders({ children }: { children: ReactNode }) {
  const [overlayStore] = useState(createOverlayStore);
  const [flowStore] = useState(createFlowStore);
  return (
    <OverlayContext value={overlayStore}>
      <FlowContext value={flowStore}>{children}</FlowContext>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
