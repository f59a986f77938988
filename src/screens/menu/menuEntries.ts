import type { Permission } from '@tezgah/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconSource } from '../../components/common';
import type { Tone } from '../../theme';

interface MenuEntry {
  route: 'Sales' | 'CashBox' | 'Invoices' | 'Reports' | 'Sync' | 'Subscription' | 'Settings';
  icon: IconSource;
  tone: Tone;
  permission?: Permission;
}

export const MENU_SECTIONS: { name: 'shop' | 'app'; entries: MenuEntry[] }[] = [
  {
    name: 'shop',
    entries: [
      { route: 'Sales', icon: ShoppingBag, tone: 'accent' },
      { route: 'CashBox', icon: Wallet, tone: 'success' },
      { route: 'Invoices', icon: FileText, tone: 'info' },
      { route: 'Reports', icon: ChartColumn, tone: 'purple', permission: 'viewReports' },
    ],
  },
  {
    name: 'app',
    entries: [
      { route: 'Sync', icon: RefreshCw, tone: 'neutral' },
      { route: 'Subscription', icon: Crown, tone: 'warning' },
      { route: 'Settings', icon: Settings, tone: 'neutral' },
    ],
  },
];
