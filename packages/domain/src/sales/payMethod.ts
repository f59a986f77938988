import { sumBy } from '../money/arithmetic.ts';
import type { PaymentInput } from '../payments/payment.records.ts';
import type { PayMethod } from './sale.records.ts';

export function getPayMethod(total: number, payments: readonly PaymentInput[]): PayMethod {
  const methods = new Set<PayMethod>(payments.map((payment) => payment.method));
  if (sumBy(payments, (payment) => payment.amount) < total) methods.add('account');
  const [firstMethod = 'cash'] = methods;
  return methods.size > 1 ? 'mixed' : firstMethod;
}
