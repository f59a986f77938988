import { getEntitlement, hasPermission, toShopDay, type Instant } from '@tezgah/domain';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Schemas } from '../api/types';
import { ReadOnlyContext } from '../components/common';
import { QueryFallback } from '../components/feedback';
import { ScreenNoticeContext } from '../components/layout';
import { ReadOnlyBanner } from '../screens/subscription/components/ReadOnlyBanner';
import { useShopQuery } from '../store/endpoints/business.endpoints';
import { useServices } from '../store/hooks';
import { requireWorkspace } from '../store/services';
import { ShopContext, type CurrentShop } from '../store/shopContext';
import type { Clock } from '../sync/clock';

const TICK_INTERVAL_MS = 60_000;

/** Renews the time each minute and on returning to the app, so that midnight and expiry show. */
function useCurrentTime(clock: Clock): Instant {
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const renewTime = (): void => setNow(clock.getNow());
    const timer = setInterval(renewTime, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', renewTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);
  return now;
}

/** Gives the screens the business, the signed-in member and what they may do. */
export function ShopProvider({
  account,
  children,
}: {
  account: Schemas['Account'];
  children: ReactNode;
}): ReactNode {
  const services = useServices();
  const [clock] = useState(() => requireWorkspace(services).clock);
  const now = useCurrentTime(clock);
  const shopQuery = useShopQuery();

  const shop = useMemo((): CurrentShop | undefined => {
    const member = shopQuery.data?.members.find(({ id }) => id === account.membership?.memberId);
    if (!shopQuery.data || !member) return undefined;
    const { business, members } = shopQuery.data;
    return {
      account,
      business,
      members,
      member,
      entitlement: getEntitlement(business, now),
      today: toShopDay(now),
      getNow: () => clock.getNow(),
      hasPermission: (permission) => hasPermission(member, permission),
      getMemberName: (memberId) => members.find(({ id }) => id === memberId)?.name ?? '',
    };
  }, [account, clock, now, shopQuery.data]);

  if (!shop) return shopQuery.isLoading ? null : <QueryFallback query={shopQuery} />;
  const isReadOnly = shop.entitlement.status === 'expired';
  return (
    <ShopContext value={shop}>
      <ReadOnlyContext value={isReadOnly}>
        <ScreenNoticeContext value={isReadOnly ? <ReadOnlyBanner /> : null}>
          {children}
        </ScreenNoticeContext>
      </ReadOnlyContext>
    </ShopContext>
  );
}
