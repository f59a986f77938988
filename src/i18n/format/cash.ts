import type { BuiltInCashCategory } from '@tezgah/domain';
import { t } from '..';
import { cash } from '../tr/cash';

export function isBuiltInCashCategory(name: string): name is BuiltInCashCategory {
  return Object.keys(cash.categories).includes(name);
}

/** Translates a built-in category, and returns the name of one of the shop's own unchanged. */
export function formatCashCategory(name: string): string {
  return isBuiltInCashCategory(name) ? t(`cash.categories.${name}`) : name;
}
