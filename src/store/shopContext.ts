import type { Entitlement, Instant, Member, Permission, ShopDay } from '@tezgah/domain';
import { createContext, use } from 'react';
import type { Schemas } from '../api/types';
import type { Shop } from '../database/queries/business.queries';

export interface CurrentShop extends Shop {
  account: Schemas['Account'];
  /** The signed-in member. */
  member: Member;
  entitlement: Entitlement;
  today: ShopDay;
  /** Returns the time by the workspace's clock; screens never read the device's. */
  getNow: () => Instant;
  hasPermission: (permission: Permission) => boolean;
  getMemberName: (memberId: string) => string;
}

export const ShopContext = createContext<CurrentShop | null>(null);

export function useShop(): CurrentShop {
  const shop = use(ShopContext);
  if (!shop) throw new Error('useShop must be called inside ShopProvider');
  return shop;
}
