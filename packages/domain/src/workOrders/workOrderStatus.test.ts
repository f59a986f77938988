import { canChangeStatus, WORK_ORDER_STATUSES } from './workOrderStatus.ts';

it.each([
  ['received', ['diagnosing', 'waiting_parts', 'repairing', 'ready', 'delivered', 'cancelled']],
  ['diagnosing', ['waiting_parts', 'repairing', 'ready', 'delivered', 'cancelled']],
  ['waiting_parts', ['repairing', 'ready', 'delivered', 'cancelled']],
  ['repairing', ['ready', 'delivered', 'cancelled']],
  ['ready', ['repairing', 'delivered', 'cancelled']],
  ['delivered', []],
  ['cancelled', []],
])('lets %s change to %j', (status, expected) => {
  expect(WORK_ORDER_STATUSES.filter((nextStatus) => canChangeStatus(status, nextStatus))).toEqual(
    expected,
  );
});
