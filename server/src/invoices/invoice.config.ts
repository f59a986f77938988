import { z } from 'zod';

export const invoiceVariables = { INTEGRATOR_URL: z.url({ protocol: /^https?$/ }).optional() };
