import {
  CASH_ENTRY_KINDS,
  DIRECTION_BY_CASH_ENTRY_KIND,
  foldText,
  type BuiltInCashCategory,
  type CashCategory,
  type CashDirection,
} from '@tezgah/domain';
import { z } from 'zod';
import { nameSchema } from '../../../components/forms/schemas';
import { t } from '../../../i18n';
import { formatCashCategory } from '../../../i18n/format';

/** A new entry starts with these. They cannot be deleted, so each direction always has a category. */
export const FALLBACK_CATEGORY_BY_DIRECTION: Record<CashDirection, BuiltInCashCategory> = {
  in: 'other_income',
  out: 'other_expense',
};

const categorySchema = z.object({ name: nameSchema, kind: z.enum(CASH_ENTRY_KINDS) });

export type CashCategoryFormValues = z.input<typeof categorySchema>;

export function isFallbackCategory({ name, kind }: CashCategory): boolean {
  return name === FALLBACK_CATEGORY_BY_DIRECTION[DIRECTION_BY_CASH_ENTRY_KIND[kind]];
}

export function filterByDirection(
  categories: CashCategory[],
  direction: CashDirection,
): CashCategory[] {
  return categories.filter(({ kind }) => DIRECTION_BY_CASH_ENTRY_KIND[kind] === direction);
}

/** Finds a category by its stored or translated `name`, whatever its case and diacritics. */
export function findCategoryByName(
  categories: CashCategory[],
  name: string,
): CashCategory | undefined {
  const foldedName = foldText(formatCashCategory(name));
  return categories.find((category) => foldText(formatCashCategory(category.name)) === foldedName);
}

/** Refuses a name that one of `categories` has in the same direction. */
export function createCashCategorySchema(categories: CashCategory[]): typeof categorySchema {
  return categorySchema.refine(
    ({ name, kind }) =>
      !findCategoryByName(filterByDirection(categories, DIRECTION_BY_CASH_ENTRY_KIND[kind]), name),
    { path: ['name'], error: () => t('cash.categoryForm.duplicate') },
  );
}
