import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  title = t('common.loadFailed'),
  message,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: t('common.retry'), icon: RotateCw, variant: 'secondary', onPress: onRetry }}
    />
  );
}
