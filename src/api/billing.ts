import type { ApiClient } from './apiClient';
import type { Schemas } from './types';

/** A store that sells plans. The server holds the entitlement; a phone can only ask for it. */
export interface Billing {
  getPlans: () => Promise<Schemas['Plan'][]>;
  purchase: (planId: string) => Promise<Schemas['Entitlement']>;
  restore: () => Promise<Schemas['Entitlement']>;
  getEntitlement: () => Promise<Schemas['Entitlement']>;
}

/** A purchase opens an order that the operator confirms when its bank transfer arrives. */
export function createBankTransferBilling(api: ApiClient): Billing {
  const getEntitlement: Billing['getEntitlement'] = () => api.request('get', '/subscription', {});
  return {
    getPlans: () => api.request('get', '/subscription/plans', {}),
    purchase: (planId) => api.request('post', '/subscription/orders', { body: { planId } }),
    restore: getEntitlement,
    getEntitlement,
  };
}
