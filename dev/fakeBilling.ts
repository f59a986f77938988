import type { ApiClient } from '../src/api/apiClient';
import { createBankTransferBilling, type Billing } from '../src/api/billing';
import type { Schemas } from '../src/api/types';
import { AppError } from '../src/errors';
import { devHttp, devSwitches } from './devSwitches';

/** Has the dev server give the business `status`, since only a server can grant it. */
export async function setEntitlement(
  api: ApiClient,
  status: Schemas['Entitlement']['status'],
  monthCount?: number,
): Promise<void> {
  const { membership } = await api.request('get', '/auth/account', {});
  await devHttp.put('/entitlement', { businessId: membership?.businessId, status, monthCount });
}

/** A store whose answer to a purchase is chosen in the developer panel. */
export function createFakeBilling(api: ApiClient): Billing {
  const bankTransferBilling = createBankTransferBilling(api);
  return {
    ...bankTransferBilling,
    purchase: async (planId) => {
      if (devSwitches.storeAnswer === 'transfer') return bankTransferBilling.purchase(planId);
      if (devSwitches.storeAnswer === 'refuse')
        throw new AppError('billing_not_configured', `the fake store refused planId ${planId}`);

      const plan = (await bankTransferBilling.getPlans()).find(({ id }) => id === planId);
      await setEntitlement(api, 'active', plan?.monthCount);
      return bankTransferBilling.getEntitlement();
    },
  };
}
