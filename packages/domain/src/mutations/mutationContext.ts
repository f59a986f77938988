import type { Business, Member } from '../business/business.records.ts';
import type { Permission } from '../business/permissions.ts';
import type { Instant } from '../calendar/shopDay.ts';
import type { BufferedRecordStore } from '../store/bufferedRecordStore.ts';

export interface MutationContext {
  store: BufferedRecordStore;
  business: Business;
  /** The member who made the change. */
  actor: Member;
  occurredAt: Instant;
  /** Returns a UUIDv7 for a derived row. */
  createId: () => string;
}

export interface MutationDefinition<Input> {
  permission: Permission;
  handle: (context: MutationContext, input: Input) => Promise<void> | void;
}

export interface IdInput {
  id: string;
}
