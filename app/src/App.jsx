import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './components/ToastHost';
import { CrashScreen } from './features/account/components/CrashScreen';
import { keepSession } from './features/account/keepSession';
import { keepSyncing } from './features/outbox/keepSyncing';
import './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { reportCrash } from './platform/crashReports';
import { store, sync } from './store';

export function App() {
  useEffect(() => keepSession(store), []);
  useEffect(() => keepSyncing(store, sync), []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Provider store={store}>
        <SafeAreaProvider>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
            <AppNavigator />
          </ErrorBoundary>
          <ToastHost />
        </SafeAreaProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}
