import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';
import { TAB_ROUTES } from './tabRoutes';

const Tab = createBottomTabNavigator();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {TAB_ROUTES.map(({ name, component }) => (
        // `TabRoute` has checked each component against its own route's parameters.
        <Tab.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}
