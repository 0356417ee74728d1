import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import ErrorBoundary from './components/ErrorBoundary';
import ToastHost from './components/ToastHost';
import { paperTheme } from './constants/theme';
import { ServicesContext } from './context/ServicesContext';
import { createAppStore } from './createAppStore';
import RootNavigator from './navigation/RootNavigator';
import AlertScheduler from './screens/reminders/AlertScheduler';

/** `services` has the shape that `createDeviceServices` returns. */
export default function App({ services }) {
  const [store] = useState(() => createAppStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <ServicesContext value={services}>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="light" />
              <ErrorBoundary logger={services.logger}>
                <RootNavigator />
                <AlertScheduler />
              </ErrorBoundary>
              <ToastHost />
            </PaperProvider>
          </ServicesContext>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
