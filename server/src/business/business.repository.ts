import { requireRecord, type Business } from '@tezgah/domain';
import type { Executor } from '../database/database.js';
import { RecordRepository } from '../records/record.repository.js';

export function requireBusiness(executor: Executor, businessId: string): Promise<Business> {
  return requireRecord(new RecordRepository(executor, businessId), 'businesses', businessId);
}
