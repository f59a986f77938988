import type { Business, ShopDay } from '@tezgah/domain';

/** What a template needs to know about the shop that issues the document. */
export interface DocumentContext {
  business: Business;
  today: ShopDay;
  getMemberName: (memberId: string) => string;
}
