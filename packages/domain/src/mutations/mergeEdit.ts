import type { Instant } from '../calendar/shopDay.ts';

/**
 * Returns `record` with the defined fields of `edit`, or unchanged if it has a later edit: the last
 * write wins by `occurredAt`.
 */
export function mergeEdit<Edited extends { updatedAt: Instant }>(
  record: Edited,
  edit: NoInfer<Partial<Edited>>,
  occurredAt: Instant,
): Edited {
  if (occurredAt < record.updatedAt) return record;
  const definedFields = Object.entries(edit).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(definedFields), updatedAt: occurredAt };
}
