import { useNavigation } from '@react-navigation/native';
import { getPeriodRange } from '@tezgah/domain';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Row } from '../../../components/common';
import type { Dashboard } from '../../../database/queries/dashboard.queries';
import { useShop } from '../../../store/shopContext';
import { toFigureViews } from '../dashboard.view';
import { FigureTile } from './FigureTile';

export function FigureGrid({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const navigation = useNavigation();
  const { today, hasPermission } = useShop();
  const figures = toFigureViews(dashboard);

  function openTurnover(): void {
    if (!hasPermission('viewReports')) return navigation.navigate('Sales');
    navigation.navigate('Reports', { range: getPeriodRange('day', today) });
  }

  return (
    <>
      <Row gap="md">
        <FigureTile
          {...figures.cash}
          icon={Wallet}
          tone="success"
          onPress={() => navigation.navigate('CashBox')}
        />
        <FigureTile {...figures.turnover} icon={TrendingUp} tone="accent" onPress={openTurnover} />
      </Row>
      <Row gap="md">
        <FigureTile
          {...figures.receivables}
          icon={HandCoins}
          tone="info"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Customers', params: { filter: 'debtors' } })
          }
        />
        <FigureTile
          {...figures.lowStock}
          icon={Package}
          tone="warning"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Stock', params: { filter: 'low' } })
          }
        />
      </Row>
    </>
  );
}
