import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DialogProvider, ToastProvider } from './components/feedback';
import { AppNavigation } from './navigation/AppNavigation';
import { PlatformContext } from './platform/adapters';
import { useAppDispatch, useAppSelector, useServices } from './store/hooks';
import { restoreSession } from './store/session.thunks';
import { loadSettings, refreshLanguage } from './store/settings.slice';
import type { AppStore } from './store/store';
import { useSyncTriggers } from './store/useSyncTriggers';
import { ThemeProvider } from './theme';

function AppContent(): ReactNode {
  const dispatch = useAppDispatch();
  const { platform } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeSetting = useAppSelector(({ settings }) => settings.theme);
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;

  useEffect(() => {
    void dispatch(loadSettings()).finally(() => dispatch(restoreSession()));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(refreshLanguage());
    });
    return () => subscription.remove();
  }, [dispatch]);
  useSyncTriggers();

  return (
    <PlatformContext value={platform}>
      <ThemeProvider scheme={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <ToastProvider>
          <DialogProvider>
            <AppNavigation />
          </DialogProvider>
        </ToastProvider>
      </ThemeProvider>
    </PlatformContext>
  );
}

export function App({ store }: { store: AppStore }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <AppContent />
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
