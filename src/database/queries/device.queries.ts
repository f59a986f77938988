import type { Device } from '@tezgah/domain';
import { and, asc, eq } from 'drizzle-orm';
import type { Executor } from '../database';
import { devices } from '../tables/customer.tables';

export function listCustomerDevices(executor: Executor, customerId: string): Promise<Device[]> {
  return executor
    .select()
    .from(devices)
    .where(and(eq(devices.customerId, customerId), eq(devices.deleted, false)))
    .orderBy(asc(devices.id));
}

export async function findDevice(executor: Executor, id: string): Promise<Device | null> {
  const [device] = await executor.select().from(devices).where(eq(devices.id, id));
  return device ?? null;
}
