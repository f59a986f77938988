import {
  getTrackingUrl,
  parseTrackingUrl,
  parseWorkOrderCode,
  type WorkOrder,
} from '@tezgah/domain';
import { desc, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../database';
import { matchesSearch } from '../search/searchIndex';
import { workOrders } from '../tables/workOrder.tables';
import { getSyncState } from './syncState.queries';

export async function findTrackingUrl(
  executor: Executor,
  { trackingToken }: WorkOrder,
): Promise<string | null> {
  if (!trackingToken) return null;
  return getTrackingUrl((await getSyncState(executor)).publicUrl, trackingToken);
}

function toScanCondition(scannedText: string): SQL | undefined {
  const trackingToken = parseTrackingUrl(scannedText);
  if (trackingToken) return eq(workOrders.trackingToken, trackingToken);
  const code = parseWorkOrderCode(scannedText);
  return code ? matchesSearch(code, { workOrders: workOrders.id }) : undefined;
}

/** Finds the order of a receipt's link or a label's code. Of two with one code, the newer wins. */
export async function findScannedWorkOrderId(
  executor: Executor,
  scannedText: string,
): Promise<string | null> {
  const condition = toScanCondition(scannedText);
  if (!condition) return null;
  const [order] = await executor
    .select({ id: workOrders.id })
    .from(workOrders)
    .where(condition)
    .orderBy(desc(workOrders.id));
  return order?.id ?? null;
}
