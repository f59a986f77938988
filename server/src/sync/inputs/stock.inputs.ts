import { z } from 'zod';
import {
  amountSchema,
  idSchema,
  nameSchema,
  noteSchema,
  positiveQuantitySchema,
  quantitySchema,
  signedQuantitySchema,
} from '../../http/fields.dto.js';
import { idInput, paymentInput, vatRateSchema } from './common.inputs.js';

const stockItemInput = idInput.extend({
  name: nameSchema,
  barcode: nameSchema.nullish(),
  buyPrice: amountSchema,
  sellPrice: amountSchema,
  priceIncludesVat: z.boolean().optional(),
  vatRate: vatRateSchema,
  minQty: quantitySchema,
});

export const stockInputs = {
  createStockItem: stockItemInput.extend({ qty: signedQuantitySchema }),
  updateStockItem: stockItemInput,
  deleteStockItem: idInput,
  adjustStock: z.object({
    stockItemId: idSchema,
    delta: signedQuantitySchema.refine((delta) => delta !== 0, 'must not be 0'),
    note: noteSchema.min(1),
  }),
  recordPurchase: idInput.extend({
    stockItemId: idSchema,
    qty: positiveQuantitySchema,
    buyPrice: amountSchema.optional(),
    payment: paymentInput.omit({ id: true }).optional(),
    note: noteSchema.nullish(),
  }),
  voidPurchase: idInput,
};
