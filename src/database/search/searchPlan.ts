import { sumBy, type TableName } from '@tezgah/domain';
import { and, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Executor } from '../database';
import { searchTokens } from '../tables/search.tables';
import { getQueryTerms } from './searchTerms';

const LAST_CODE_POINT = '\u{10ffff}';

/** Counting stops here: a prefix such as `5` starts a token of every customer. */
const MAX_TOKEN_COUNT = 4000;

/** Collecting up to this many ids once costs less than a token lookup for each scanned row. */
const MAX_ID_SET_SIZE = 1500;

/** For each table whose tokens find a row, the row's column that holds that table's id. */
type IdColumns = Partial<Record<TableName, Column>>;

/** Two conditions that select the same rows at different costs. */
export interface SearchPlan {
  /** Starts from the tokens, so its cost grows with `candidateCount`. */
  indexCondition: SQL | undefined;
  /** Tests one row at a time, so its cost grows with the rows that are scanned. */
  scanCondition: SQL | undefined;
  /** An estimate of the rows that `indexCondition` reads. */
  candidateCount: number;
}

/** A term with those of the `IdColumns` whose tables have a token for it. */
interface CountedTerm {
  prefix: string;
  sources: { tableName: TableName; idColumn: Column; tokenCount: number }[];
  tokenCount: number;
}

const EMPTY_PLAN: SearchPlan = {
  indexCondition: sql`false`,
  scanCondition: sql`false`,
  candidateCount: 0,
};

function isTokenPrefix(prefix: string | SQL): SQL {
  return sql`token >= ${prefix} and token < ${prefix} || ${LAST_CODE_POINT}`;
}

function hasToken(recordId: Column | SQL, prefix: string): SQL {
  return sql`exists (
    select 1 from ${searchTokens} where record_id = ${recordId} and ${isTokenPrefix(prefix)})`;
}

/** Selects the ids of the records that have a token for `prefix` and for each of `otherTerms`. */
function selectRecordIds(
  tableName: TableName,
  prefix: string,
  otherTerms: CountedTerm[] = [],
): SQL {
  const condition = and(
    sql`table_name = ${tableName}`,
    isTokenPrefix(prefix),
    ...otherTerms.map((term) => hasToken(sql`candidates.record_id`, term.prefix)),
  );
  return sql`(select record_id from ${searchTokens} as candidates where ${condition})`;
}

function matchesByLookup({ prefix, sources }: CountedTerm): SQL | undefined {
  return or(...sources.map(({ idColumn }) => hasToken(idColumn, prefix)));
}

/** Terms that all occur in one table are combined on its tokens, so that only matches are read. */
function matchesByIndex(rarestTerm: CountedTerm, otherTerms: CountedTerm[]): SQL | undefined {
  const tableNames = [rarestTerm, ...otherTerms].flatMap(({ sources }) =>
    sources.map(({ tableName }) => tableName),
  );
  const isSingleTable = new Set(tableNames).size === 1;
  const isCandidate = or(
    ...rarestTerm.sources.map(
      ({ tableName, idColumn }) =>
        sql`${idColumn} in ${selectRecordIds(tableName, rarestTerm.prefix, isSingleTable ? otherTerms : [])}`,
    ),
  );
  return isSingleTable ? isCandidate : and(isCandidate, ...otherTerms.map(matchesByLookup));
}

/** The unary `+` makes SQLite test each scanned row against the ids, and not start from them. */
function matchesByScan({ prefix, sources }: CountedTerm): SQL | undefined {
  return or(
    ...sources.map(({ tableName, idColumn, tokenCount }) =>
      tokenCount > MAX_ID_SET_SIZE
        ? hasToken(idColumn, prefix)
        : sql`+${idColumn} in ${selectRecordIds(tableName, prefix)}`,
    ),
  );
}

/** If one prefix has no token, no row can match, so nothing is counted and every count is 0. */
async function countTermTokens(
  executor: Executor,
  prefixes: string[],
  idColumns: IdColumns,
): Promise<CountedTerm[]> {
  if (prefixes.length === 0) return [];
  const prefixRows = sql`json_each(${JSON.stringify(prefixes)}) as prefixes`;
  const tableRows = sql`json_each(${JSON.stringify(Object.keys(idColumns))}) as tables`;
  const isMatch = sql`table_name = tables.value and ${isTokenPrefix(sql`prefixes.value`)}`;
  const unmatchedPrefixes = sql`
    select 1 from ${prefixRows}
    where not exists (select 1 from ${tableRows} cross join ${searchTokens} where ${isMatch})`;
  const counts = await executor
    .select({
      prefix: sql<string>`prefixes.value`,
      tableName: sql<TableName>`tables.value`,
      tokenCount: sql<number>`(
        select count(*)
        from (select 1 from ${searchTokens} where ${isMatch} limit ${MAX_TOKEN_COUNT}))`,
    })
    .from(prefixRows)
    .crossJoin(tableRows)
    .where(sql`not exists (${unmatchedPrefixes})`.if(prefixes.length > 1));

  return prefixes.map((prefix) => {
    const termCounts = counts.filter((row) => row.prefix === prefix);
    return {
      prefix,
      sources: termCounts.flatMap(({ tableName, tokenCount }) => {
        const idColumn = idColumns[tableName];
        return idColumn && tokenCount > 0 ? { tableName, idColumn, tokenCount } : [];
      }),
      tokenCount: sumBy(termCounts, (row) => row.tokenCount),
    };
  });
}

/**
 * Plans the search for the rows in which every term of `query` starts a token of one of the records
 * in `idColumns`. Returns undefined for a query with no term.
 */
export async function planSearch(
  executor: Executor,
  query: string,
  idColumns: IdColumns,
): Promise<SearchPlan | undefined> {
  const terms = await countTermTokens(executor, [...new Set(getQueryTerms(query))], idColumns);
  terms.sort((left, right) => left.tokenCount - right.tokenCount);
  const [rarestTerm, ...otherTerms] = terms;
  if (!rarestTerm) return undefined;
  if (rarestTerm.tokenCount === 0) return EMPTY_PLAN;
  return {
    indexCondition: matchesByIndex(rarestTerm, otherTerms),
    scanCondition: and(...terms.map(matchesByScan)),
    candidateCount: rarestTerm.tokenCount,
  };
}
