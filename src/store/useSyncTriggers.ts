import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount, useServices } from './hooks';

/** Polls while the app is in the foreground, and syncs when the connection returns. */
export function useSyncTriggers(): void {
  const services = useServices();
  const memberId = useAccount()?.membership?.memberId;

  useEffect(() => {
    if (!memberId || !services.workspace) return undefined;
    const { scheduler } = services.workspace;
    const unsubscribe = services.platform.subscribeToReconnection(
      () => void scheduler.requestSync(),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) =>
      appState === 'active' ? scheduler.startPolling() : scheduler.stopPolling(),
    );
    scheduler.startPolling();
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      scheduler.stopPolling();
    };
  }, [memberId, services]);
}
