import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary, ErrorState } from '../components/feedback';
import { Screen } from '../components/layout';
import { t } from '../i18n';

/** Confines a crash to one screen, and mounts the screen anew when the language changes. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  return (
    <ErrorBoundary
      key={i18n.language}
      renderFallback={(onRetry) => (
        <Screen title="Tezgah" variant={navigation.canGoBack() ? 'detail' : 'tab'}>
          <ErrorState
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            onRetry={onRetry}
          />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
