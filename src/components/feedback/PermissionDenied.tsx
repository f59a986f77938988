import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { usePlatform } from '../../platform/adapters';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { useAction } from './useAction';

/** Explains a refused device permission, with a link to the phone's settings. */
export function PermissionDenied(
  props: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>,
): ReactNode {
  const [openSettings] = useAction(usePlatform().links.openSettings);
  return (
    <EmptyState
      {...props}
      tone="warning"
      action={{ label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
