import type { Customer, StockItem } from '@tezgah/domain';
import { and, between, desc, eq, sql } from 'drizzle-orm';
import { isOneOf } from '../bulkStatements';
import type { Executor } from '../database';
import { getQueryTerms } from '../search/searchTerms';
import {
  compareWords,
  matchesName,
  matchesPersonName,
  SIMILARITY,
  sortBySimilarity,
} from '../search/spokenWords';
import { customers } from '../tables/customer.tables';
import { searchTokens } from '../tables/search.tables';
import { stockItems } from '../tables/stock.tables';
import { listCustomers } from './customer.queries';

export interface SpokenCustomer {
  customerName?: string;
  phone?: string;
}

export interface RecordMatch<Candidate> {
  /** The only record that fits beyond doubt; null when the user has to choose. */
  record: Candidate | null;
  /** The records to choose from, the best first. */
  candidates: Candidate[];
}

const NAMED_TABLES = { customers, stockItems };
/** Only people have initials: the C of `USB-C` abbreviates nothing. */
const MIN_SIMILARITY = { customers: SIMILARITY.initial, stockItems: SIMILARITY.approximate };
const MAX_COMPARED_COUNT = 50;
const MAX_CANDIDATE_COUNT = 6;

/** Only the tokens with the first letter of `word` are compared, which is one range of the index. */
async function listSimilarTokens(
  executor: Executor,
  tableName: keyof typeof NAMED_TABLES,
  word: string,
): Promise<string[]> {
  const initial = word.charAt(0);
  const rows = await executor
    .selectDistinct({ token: searchTokens.token })
    .from(searchTokens)
    .where(
      and(
        eq(searchTokens.tableName, tableName),
        between(searchTokens.token, `${initial}a`, `${initial}\u{10ffff}`),
      ),
    );
  const tokens = rows.map(({ token }) => token);
  return [
    word,
    ...tokens.filter((token) => compareWords(word, token) >= MIN_SIMILARITY[tableName]),
  ];
}

/** Lists the records that have the most words of `spokenName`; an equal word counts double. */
async function listSimilarIds(
  executor: Executor,
  tableName: keyof typeof NAMED_TABLES,
  spokenName: string,
): Promise<string[]> {
  const words = getQueryTerms(spokenName);
  if (words.length === 0) return [];
  const tokenLists: string[][] = [];
  for (const word of words)
    tokenLists.push([word], await listSimilarTokens(executor, tableName, word));

  const table = NAMED_TABLES[tableName];
  const { token, recordId } = searchTokens;
  const scores = tokenLists.map((tokens) => sql`max(${isOneOf(token, tokens)})`);
  const rows = await executor
    .select({ recordId })
    .from(searchTokens)
    // A cross join fixes SQLite's join order, so that it starts from the few matching tokens.
    .crossJoin(table)
    .where(
      and(
        eq(searchTokens.tableName, tableName),
        isOneOf(token, tokenLists.flat()),
        eq(table.id, recordId),
        eq(table.deleted, false),
      ),
    )
    .groupBy(table.id)
    .orderBy(desc(sql.join(scores, sql` + `)), desc(table.id))
    .limit(MAX_COMPARED_COUNT);
  return rows.map((row) => row.recordId);
}

function toRecordMatch<Candidate>(
  certainCandidates: Candidate[],
  candidates: Candidate[],
): RecordMatch<Candidate> {
  const [record = null, ...otherRecords] = certainCandidates;
  return {
    record: otherRecords.length === 0 ? record : null,
    candidates: (record ? certainCandidates : candidates).slice(0, MAX_CANDIDATE_COUNT),
  };
}

/**
 * A stored number decides, unless another name was spoken with it.
 * A name alone decides only if its words are equal and no unknown number was
 * spoken, because one letter separates two people: Ali and Aliye, Kaya and Kara.
 */
export async function matchSpokenCustomer(
  executor: Executor,
  { customerName = '', phone }: SpokenCustomer,
): Promise<RecordMatch<Customer>> {
  if (phone) {
    const page = { limit: MAX_CANDIDATE_COUNT, offset: 0 };
    const owners = await listCustomers(executor, { search: phone, filter: 'all' }, page);
    const namedOwners = owners.filter(({ name }) =>
      matchesName(customerName, name, MIN_SIMILARITY.customers),
    );
    if (owners.length > 0) return toRecordMatch(namedOwners, owners);
  }

  const ids = await listSimilarIds(executor, 'customers', customerName);
  const rows = await executor.select().from(customers).where(isOneOf(customers.id, ids));
  // The shop may have stored fewer words than were spoken, such as only a first name.
  const candidates = sortBySimilarity(customerName, rows).filter(
    ({ name }) =>
      matchesName(customerName, name, MIN_SIMILARITY.customers) ||
      matchesName(name, customerName, MIN_SIMILARITY.customers),
  );
  return toRecordMatch(
    candidates.filter(({ name }) => !phone && matchesPersonName(customerName, name)),
    candidates,
  );
}

/** An item that has every spoken word decides; one that has only some of them is a candidate. */
async function matchSpokenItem(
  executor: Executor,
  itemName: string,
): Promise<RecordMatch<StockItem>> {
  const ids = await listSimilarIds(executor, 'stockItems', itemName);
  const rows = await executor.select().from(stockItems).where(isOneOf(stockItems.id, ids));
  const candidates = sortBySimilarity(itemName, rows);
  return toRecordMatch(
    candidates.filter(({ name }) => matchesName(itemName, name, SIMILARITY.inflected)),
    candidates,
  );
}

/** Returns one match for each of `itemNames`, in their order. */
export async function matchSpokenItems(
  executor: Executor,
  itemNames: string[],
): Promise<RecordMatch<StockItem>[]> {
  const matches: RecordMatch<StockItem>[] = [];
  for (const itemName of itemNames) matches.push(await matchSpokenItem(executor, itemName));
  return matches;
}
