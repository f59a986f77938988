import { AccountDeletionScreen } from '../../screens/settings/AccountDeletionScreen';
import { BusinessSettingsScreen } from '../../screens/settings/BusinessSettingsScreen';
import { PasswordSettingsScreen } from '../../screens/settings/PasswordSettingsScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SetupScreen } from '../../screens/setup/SetupScreen';
import { StaffScreen } from '../../screens/staff/StaffScreen';
import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';
import { SyncScreen } from '../../screens/sync/SyncScreen';
import type { RouteTable } from '../routeDefinition';

export const settingsRoutes: RouteTable = {
  Sync: { component: SyncScreen },
  Settings: { component: SettingsScreen },
  BusinessSettings: {
    component: BusinessSettingsScreen,
    isForm: true,
    permission: 'manageBusiness',
  },
  PasswordSettings: { component: PasswordSettingsScreen, isForm: true },
  Staff: { component: StaffScreen, permission: 'manageStaff' },
  Subscription: { component: SubscriptionScreen },
  AccountDeletion: { component: AccountDeletionScreen, isForm: true },
};

export const setupRoutes: RouteTable = {
  Setup: { component: SetupScreen },
  AccountDeletion: { component: AccountDeletionScreen, isForm: true },
};
