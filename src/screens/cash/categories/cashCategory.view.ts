import type { BuiltInCashCategory } from '@tezgah/domain';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Calculator from 'lucide-react-native/icons/calculator';
import Coins from 'lucide-react-native/icons/coins';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { IconSource } from '../../../components/common';
import { isBuiltInCashCategory } from '../../../i18n/format';

const ICON_BY_CATEGORY: Record<BuiltInCashCategory, IconSource> = {
  meals: Utensils,
  rent: Store,
  utilities: Zap,
  wages: Users,
  transport: Truck,
  supplies: SprayCan,
  taxes: Scale,
  other_expense: Receipt,
  stock_purchase: Package,
  owner_withdrawal: ArrowUpFromLine,
  other_income: Coins,
  owner_deposit: ArrowDownToLine,
  sale: ShoppingBag,
  work_order: Wrench,
  collection: HandCoins,
  refund: RotateCcw,
  count_difference: Calculator,
};

export function getCashCategoryIcon(name: string): IconSource {
  return isBuiltInCashCategory(name) ? ICON_BY_CATEGORY[name] : Tag;
}
