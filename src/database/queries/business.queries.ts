import type { Business, Member } from '@tezgah/domain';
import { asc } from 'drizzle-orm';
import type { Executor } from '../database';
import { businesses, members } from '../tables/business.tables';

export interface Shop {
  business: Business;
  /** Deactivated members too, because the history names them. */
  members: Member[];
}

export async function getShop(executor: Executor): Promise<Shop> {
  const [business] = await executor.select().from(businesses);
  if (!business) throw new Error('businesses is empty: the first sync has not completed');
  return { business, members: await executor.select().from(members).orderBy(asc(members.id)) };
}
