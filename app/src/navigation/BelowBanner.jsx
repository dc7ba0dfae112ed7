import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** The window's room under the banner, which has cleared the status bar already when there is one. */
export function BelowBanner({ banner, children }) {
  const insets = useSafeAreaInsets();
  return (
    // The provider measures the frame. Its own insets would not do: a browser's are the window's.
    <SafeAreaProvider>
      <SafeAreaInsetsContext.Provider value={banner ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext.Provider>
    </SafeAreaProvider>
  );
}
