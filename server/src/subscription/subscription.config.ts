import { z } from 'zod';
import { planSchema } from './subscription.dto.js';

const PLAN_PATTERN = /^(\d+):(\d+)$/;

/** `1:49900,12:499000` gives a one-month and a twelve-month plan, with gross prices in kuruş. */
const planListSchema = z
  .string()
  .transform((text) => text.split(',').map((plan) => plan.trim()))
  .pipe(z.array(z.string().regex(PLAN_PATTERN, 'must be a list of MONTHS:KURUS pairs')))
  .transform((plans) =>
    plans.map((plan) => {
      const [monthCount, price] = plan.split(':');
      return { id: `${monthCount}-month`, monthCount: Number(monthCount), price: Number(price) };
    }),
  )
  .pipe(z.array(planSchema));

export const subscriptionVariables = {
  SUBSCRIPTION_PLANS: planListSchema.optional(),
  BANK_ACCOUNT_HOLDER: z.string().optional(),
  BANK_IBAN: z
    .string()
    .overwrite((text) => text.replaceAll(' ', '').toUpperCase())
    .regex(/^TR\d{24}$/, 'must be a Turkish IBAN')
    .optional(),
};
