import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashScreen, keepSession } from './features/account';
import { keepSyncing } from './sync/keepSyncing';
import { AppNavigator } from './navigation/AppNavigator';
import { reportCrash } from './platform/crashReports';
import { store, sync } from './appStore';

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
        </SafeAreaProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}
