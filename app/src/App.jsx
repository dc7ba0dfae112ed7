import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './components/ToastHost';
import { keepSyncing } from './features/outbox/keepSyncing';
import './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import { store, sync } from './store';
import { startSession } from './store/slices/session';

export function App() {
  useEffect(() => {
    store.dispatch(startSession());
    return keepSyncing(store, sync);
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Provider store={store}>
        <SafeAreaProvider>
          <AppNavigator />
          <ToastHost />
        </SafeAreaProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}
