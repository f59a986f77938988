import type { Instant } from '@tezgah/domain';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that reads and writes the domain's `Instant`. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** A `bigint` column for kuruş, thousandths and versions, which all stay below 2^53. */
export const safeInteger = customType<{ data: number; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});
