import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { t } from '../../i18n';
import { usePlatform } from '../../platform/adapters';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { useAction } from './useAction';

interface PermissionDeniedProps extends Pick<EmptyStateProps, 'icon' | 'title' | 'message'> {
  /** Called when the user comes back from the settings, where they may have granted it. */
  onReturn?: () => void;
}

/** Explains a refused device permission, with a link to the phone's settings. */
export function PermissionDenied({ onReturn, ...props }: PermissionDeniedProps): ReactNode {
  const { links } = usePlatform();
  // On Android a permission request itself changes the app state, so only the first return counts.
  const isInSettingsRef = useRef(false);

  const [openSettings] = useAction(async () => {
    isInSettingsRef.current = true;
    await links.openSettings();
  });

  const handleAppState = useEffectEvent((appState: string) => {
    if (appState !== 'active' || !isInSettingsRef.current) return;
    isInSettingsRef.current = false;
    onReturn?.();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleAppState(state));
    return () => subscription.remove();
  }, []);

  return (
    <EmptyState
      {...props}
      tone="warning"
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
