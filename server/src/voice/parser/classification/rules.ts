import type { Signal } from './signals.js';

export interface Rule<Result> {
  result: Result;
  /** All must be present. Of a nested list, one is enough. */
  when: (Signal | Signal[])[];
  unless?: Signal[];
}

export const MONEY_VERBS: Signal[] = ['shopPays', 'someonePays', 'shopTakes'];
export const CASH_BOOK_WORDS: Signal[] = ['income', 'expense', 'intoCashBox', 'outOfCashBox'];

/** Returns the result of the first rule that fits, so a list puts its strongest evidence first. */
export function applyRules<Result>(
  rules: readonly Rule<Result>[],
  signals: ReadonlySet<Signal>,
): Result | undefined {
  const hasAnySignal = (alternatives: Signal | Signal[]): boolean =>
    [alternatives].flat().some((signal) => signals.has(signal));
  return rules.find(({ when, unless = [] }) => when.every(hasAnySignal) && !hasAnySignal(unless))
    ?.result;
}
