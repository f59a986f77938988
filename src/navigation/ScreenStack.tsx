import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { SheetHost } from '../components/layout';
import { TRANSITION_MS } from '../theme';
import { PermissionGate } from './PermissionGate';
import type { RouteTable } from './routeDefinition';
import { ScreenBoundary } from './ScreenBoundary';

const Stack = createNativeStackNavigator();

/** A stack of `routes`, with the host that draws bottom sheets over them. */
export function ScreenStack({ routes }: { routes: RouteTable }): ReactNode {
  return (
    <SheetHost>
      <Stack.Navigator screenOptions={{ headerShown: false, animationDuration: TRANSITION_MS }}>
        {Object.entries(routes).map(([name, { component, isForm, permission }]) => (
          <Stack.Screen
            key={name}
            name={name}
            // `RouteTable` has checked each component against its own route's parameters.
            component={component as ComponentType}
            options={{ animation: isForm ? 'slide_from_bottom' : 'default' }}
            layout={({ children }) => (
              <ScreenBoundary>
                {permission ? (
                  <PermissionGate permission={permission}>{children}</PermissionGate>
                ) : (
                  children
                )}
              </ScreenBoundary>
            )}
          />
        ))}
      </Stack.Navigator>
    </SheetHost>
  );
}
