import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ListRowProps } from '../../components/list';

export const ADD_ACTION_NAMES = [
  'workOrder',
  'sale',
  'customer',
  'stockItem',
  'expense',
  'income',
] as const;

type AddAction = Pick<ListRowProps, 'icon' | 'tone' | 'onPress'>;

/** Returns the icon and the press handler that open the form of each kind of record. */
export function useAddActions(): Record<(typeof ADD_ACTION_NAMES)[number], AddAction> {
  const navigation = useNavigation();
  return {
    workOrder: { icon: Wrench, onPress: () => navigation.navigate('WorkOrderIntake') },
    sale: { icon: ShoppingBag, onPress: () => navigation.navigate('NewSale') },
    customer: { icon: UserPlus, tone: 'info', onPress: () => navigation.navigate('CustomerForm') },
    stockItem: {
      icon: Package,
      tone: 'purple',
      onPress: () => navigation.navigate('StockItemForm'),
    },
    expense: {
      icon: ArrowUpRight,
      tone: 'danger',
      onPress: () => navigation.navigate('CashEntryForm', { direction: 'out' }),
    },
    income: {
      icon: ArrowDownLeft,
      tone: 'success',
      onPress: () => navigation.navigate('CashEntryForm', { direction: 'in' }),
    },
  };
}
