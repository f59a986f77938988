import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Column, Logo, ProgressBar, Text } from '../../components/common';
import { ErrorState, useAction } from '../../components/feedback';
import { t } from '../../i18n';
import { formatError } from '../../i18n/format';
import { useAppDispatch, useAppSelector, useRequestSync } from '../../store/hooks';
import { signOut } from '../../store/session.thunks';
import { SPACING } from '../../theme';

/** An empty bar looks stalled, and a small shop reports no progress until it is complete. */
const MIN_PROGRESS = 0.05;

export function FirstSyncScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { progress, errorCode } = useAppSelector(({ sync }) => sync);
  const [retrySync, isRetrying] = useAction(useRequestSync());
  const [leaveAccount] = useAction(() => dispatch(signOut()));

  if (errorCode && !isRetrying) {
    return (
      <SafeAreaView style={styles.screen}>
        <ErrorState
          title={t('sync.firstSync.failed')}
          message={formatError(errorCode)}
          onRetry={retrySync}
        />
        <Button variant="text" label={t('auth.signOut')} onPress={leaveAccount} />
      </SafeAreaView>
    );
  }
  return (
    <SafeAreaView style={styles.screen}>
      <Column align="center">
        <Logo />
      </Column>
      <Column gap="sm">
        <Text role="heading" variant="heading" align="center">
          {t('sync.firstSync.title')}
        </Text>
        <Text color="textMuted" align="center">
          {t('sync.firstSync.message')}
        </Text>
      </Column>
      <ProgressBar value={Math.max(progress, MIN_PROGRESS)} label={t('sync.firstSync.title')} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xxl },
});
