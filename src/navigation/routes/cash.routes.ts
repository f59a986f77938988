import { CashBoxScreen } from '../../screens/cash/CashBoxScreen';
import { CashCategoriesScreen } from '../../screens/cash/categories/CashCategoriesScreen';
import { DayCloseScreen } from '../../screens/cash/dayClose/DayCloseScreen';
import { CashEntryFormScreen } from '../../screens/cash/entry/CashEntryFormScreen';
import type { RouteTable } from '../routeDefinition';

export const cashRoutes: RouteTable = {
  CashBox: { component: CashBoxScreen },
  CashEntryForm: { component: CashEntryFormScreen, isForm: true },
  DayClose: { component: DayCloseScreen, isForm: true },
  CashCategories: { component: CashCategoriesScreen, permission: 'manageBusiness' },
};
