import { useNavigation } from '@react-navigation/native';
import type { WorkOrderFilter } from '../../routes';

/** Returns the function that opens the work orders tab with a filter. */
export function useOrderListNavigation(): (filter: WorkOrderFilter) => void {
  const navigation = useNavigation();
  return (filter) => navigation.navigate('Tabs', { screen: 'WorkOrders', params: { filter } });
}
