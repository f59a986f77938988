import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import type { MutationResultDto } from './sync.dto.js';
import { mutationResults } from './sync.tables.js';

export async function findMutationResults(
  executor: Executor,
  businessId: string,
  ids: string[],
): Promise<Map<string, MutationResultDto>> {
  const rows = await executor
    .select()
    .from(mutationResults)
    .where(
      and(
        eq(mutationResults.businessId, businessId),
        sql`${mutationResults.id} = any(${sql.param(ids)})`,
      ),
    );
  return new Map(
    rows.map(({ id, status, error }) => [id, { id, status, error: error ?? undefined }]),
  );
}

export async function insertMutationResults(
  executor: Executor,
  businessId: string,
  results: MutationResultDto[],
): Promise<void> {
  if (results.length === 0) return;
  await executor.insert(mutationResults).select(sql`
    select ${businessId}, id, status, error
    from json_to_recordset(${JSON.stringify(results)}) as (id uuid, status integer, error jsonb)`);
}
