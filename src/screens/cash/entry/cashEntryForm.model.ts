import {
  CASH_DIRECTIONS,
  PAYMENT_METHODS,
  type CashCategory,
  type CashDirection,
  type CashEntryKind,
  type CashMove,
  type PaymentMethod,
} from '@tezgah/domain';
import { z } from 'zod';
import { allowEmpty, noteSchema, positiveAmountSchema } from '../../../components/forms/schemas';
import { t } from '../../../i18n';
import { formatAmount, formatAmountInput } from '../../../i18n/format';
import {
  FALLBACK_CATEGORY_BY_DIRECTION,
  filterByDirection,
  findCategoryByName,
} from '../categories/cashCategory.model';

/** The initial values of an income or expense. */
export interface CashEntryDraft {
  direction: CashDirection;
  amount?: number;
  method?: PaymentMethod;
  /** A note that is a category's stored or translated name also selects that category. */
  note?: string;
}

type CashEntry = Pick<CashMove, 'amount' | 'method' | 'category' | 'note'> & {
  kind: CashEntryKind;
};

const valuesSchema = z.object({
  direction: z.enum(CASH_DIRECTIONS),
  amount: positiveAmountSchema,
  /** The choice is kept for each direction, so that it never contradicts `direction`. */
  categoryIdByDirection: z.object({ in: z.string(), out: z.string() }),
  method: z.enum(PAYMENT_METHODS),
  note: allowEmpty(noteSchema),
});

export type CashEntryFormValues = z.input<typeof valuesSchema>;

export function formatExpenseLimit(expenseLimit: number): string {
  return t('cash.entry.limit', { amount: formatAmount(expenseLimit) });
}

/** `expenseLimit` is the largest outgoing amount, or null for no limit. */
export function createCashEntrySchema(
  categories: CashCategory[],
  expenseLimit: number | null,
): z.ZodType<CashEntry, CashEntryFormValues> {
  return valuesSchema.transform(({ direction, categoryIdByDirection, ...entry }, context) => {
    if (direction === 'out' && expenseLimit !== null && entry.amount > expenseLimit) {
      context.addIssue({
        code: 'custom',
        path: ['amount'],
        message: formatExpenseLimit(expenseLimit),
      });
    }
    const category = categories.find(({ id }) => id === categoryIdByDirection[direction]);
    if (category) return { ...entry, kind: category.kind, category: category.name };
    context.addIssue({
      code: 'custom',
      path: ['categoryIdByDirection', direction],
      message: t('cash.entry.categoryRequired'),
    });
    return z.NEVER;
  });
}

export function toCashEntryFormValues(
  draft: CashEntryDraft,
  categories: CashCategory[],
): CashEntryFormValues {
  function getCategoryId(direction: CashDirection): string {
    const candidates = filterByDirection(categories, direction);
    const category =
      findCategoryByName(candidates, draft.note ?? '') ??
      findCategoryByName(candidates, FALLBACK_CATEGORY_BY_DIRECTION[direction]);
    return category?.id ?? '';
  }

  return {
    direction: draft.direction,
    amount: formatAmountInput(draft.amount),
    categoryIdByDirection: { in: getCategoryId('in'), out: getCategoryId('out') },
    method: draft.method ?? 'cash',
    note: draft.note ?? '',
  };
}
