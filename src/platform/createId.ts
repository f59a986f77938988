import { v7 } from 'uuid';

/** Returns a UUIDv7. Ids from one phone sort in the order of their creation. */
export function createId(): string {
  return v7();
}
