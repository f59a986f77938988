import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Column } from '../components/common';
import { ErrorState } from '../components/feedback';
import { formatError } from '../i18n/format';
import type { StackParams } from '../routes';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { restoreSession } from '../store/session.thunks';
import { useTheme } from '../theme';
import { ScreenStack } from './ScreenStack';
import { ShopProvider } from './ShopProvider';
import { SETUP_ROUTES, SHOP_ROUTES, SIGN_IN_ROUTES } from './stackRoutes';

/** Navigates from outside the component tree. */
export const navigationRef = createNavigationContainerRef<StackParams>();

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.primary,
    },
  };
}

/** Shows the part of the app that the session's status allows. */
function SessionRoutes(): ReactNode {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.session);
  switch (session.status) {
    case 'restoring':
      return null;
    case 'failed':
      return (
        <ErrorState
          message={formatError(session.errorCode)}
          onRetry={() => void dispatch(restoreSession())}
        />
      );
    case 'signedOut':
      return <ScreenStack routes={SIGN_IN_ROUTES} />;
    case 'needsSetup':
      return <ScreenStack routes={SETUP_ROUTES} />;
    case 'firstSync':
      return <FirstSyncScreen />;
    case 'ready':
      return (
        <ShopProvider account={session.account}>
          <ScreenStack routes={SHOP_ROUTES} />
        </ShopProvider>
      );
  }
}

export function AppNavigation(): ReactNode {
  const theme = useNavigationTheme();
  const status = useAppSelector(({ session }) => session.status);

  useEffect(() => {
    if (status !== 'restoring') hideSplashScreen();
  }, [status]);

  return (
    <Column isFlexible style={{ backgroundColor: theme.colors.background }}>
      <NavigationContainer key={status} ref={navigationRef} theme={theme}>
        <SessionRoutes />
      </NavigationContainer>
    </Column>
  );
}
