import {
  getTrackingUrl,
  parseTrackingUrl,
  parseWorkOrderCode,
  type WorkOrder,
} from '@tezgah/domain';
import { desc, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../database';
import { planSearch } from '../search/searchPlan';
import { workOrders } from '../tables/workOrder.tables';
import { getSyncState } from './syncState.queries';

export async function findTrackingUrl(
  executor: Executor,
  { trackingToken }: WorkOrder,
): Promise<string | null> {
  if (!trackingToken) return null;
  return getTrackingUrl((await getSyncState(executor)).publicUrl, trackingToken);
}

async function createCodeCondition(
  executor: Executor,
  scannedText: string,
): Promise<SQL | undefined> {
  const trackingToken = parseTrackingUrl(scannedText);
  if (trackingToken) return eq(workOrders.trackingToken, trackingToken);
  const code = parseWorkOrderCode(scannedText);
  if (!code) return undefined;
  return (await planSearch(executor, code, { workOrders: workOrders.id }))?.indexCondition;
}

/** Finds the order of a receipt's link or a label's code. Of two with one code, the newer wins. */
export async function findScannedWorkOrderId(
  executor: Executor,
  scannedText: string,
): Promise<string | null> {
  const condition = await createCodeCondition(executor, scannedText);
  if (!condition) return null;
  const [order] = await executor
    .select({ id: workOrders.id })
    .from(workOrders)
    .where(condition)
    .orderBy(desc(workOrders.id));
  return order?.id ?? null;
}
