import type { Invoice } from '@tezgah/domain';
import { useEffect } from 'react';
import { useAppSelector, useServices } from '../../../store/hooks';
import { isAwaitingServer } from './invoiceDetail.view';

const SYNC_DELAYS_MS = [1000, 2000, 3500, 6000, 10_000];

/** Syncs sooner than usual after each status change, because the customer is waiting. */
export function useStatusPolling(invoice: Invoice): void {
  const services = useServices();
  const canSync = useAppSelector(({ sync }) => sync.errorCode === null);
  const awaitedStatus = canSync && isAwaitingServer(invoice) ? invoice.status : null;

  useEffect(() => {
    if (!awaitedStatus) return undefined;
    const timers = SYNC_DELAYS_MS.map((delayMs) =>
      setTimeout(() => void services.workspace?.scheduler.requestSync(), delayMs),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [awaitedStatus, services]);
}
