import { ENTITLEMENT_STATUSES } from '@tezgah/domain';
import { z } from 'zod';
import { nameSchema, positiveAmountSchema } from '../http/fields.dto.js';

export const planSchema = z
  .object({ id: z.string(), monthCount: z.int().positive(), price: positiveAmountSchema })
  .meta({ id: 'Plan' });

export const plansSchema = z.array(planSchema);

export const purchaseSchema = z.object({ planId: nameSchema }).meta({ id: 'Purchase' });

const pendingOrderSchema = z
  .object({
    reference: z.string().describe('The text that the bank transfer must carry.'),
    monthCount: z.int(),
    price: z.int(),
    accountHolder: z.string(),
    iban: z.string(),
  })
  .meta({ id: 'PendingOrder' });

export const entitlementSchema = z
  .object({
    status: z.enum(ENTITLEMENT_STATUSES),
    endsAt: z.string(),
    pendingOrder: pendingOrderSchema.optional(),
  })
  .meta({ id: 'Entitlement' });

export type PlanDto = z.infer<typeof planSchema>;
export type PurchaseDto = z.infer<typeof purchaseSchema>;
export type EntitlementDto = z.infer<typeof entitlementSchema>;
