import { PAYMENT_METHODS } from '@tezgah/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TileField, type BoundProps } from '../../components/forms';
import { toPayMethodOption } from './payment.view';

/** Cash, card or transfer, for a field that holds a `PaymentMethod`. */
export function PaymentMethodField<Values extends FieldValues>(
  props: BoundProps<Values, { label?: string }>,
): ReactNode {
  return <TileField options={PAYMENT_METHODS.map(toPayMethodOption)} {...props} />;
}
