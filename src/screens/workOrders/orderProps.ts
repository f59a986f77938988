import type { WorkOrderAggregate } from '../../database/queries/workOrderDetail.queries';

export interface OrderProps {
  order: WorkOrderAggregate;
}

export interface OrderSheetProps extends OrderProps {
  onClose: () => void;
}
