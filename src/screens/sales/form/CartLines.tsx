import type { LineInput } from '@tezgah/domain';
import { useState, type ReactNode } from 'react';
import { Card, DividedList } from '../../../components/common';
import { DiscountSheet } from '../../lines/DiscountSheet';
import { DocumentTotals } from '../../lines/DocumentTotals';
import { LineFormSheet } from '../../lines/LineFormSheet';
import { CartLineRow } from './CartLineRow';
import type { Cart } from './useCart';

/** The lines of `cart` and their totals. */
export function CartLines({ cart }: { cart: Cart }): ReactNode {
  const [editedLine, setEditedLine] = useState<LineInput | null>(null);
  const [isDiscountOpen, setIsDiscountOpen] = useState(false);

  function removeLine({ id }: LineInput): void {
    setEditedLine(null);
    cart.removeLine(id);
  }

  return (
    <>
      <Card isFlush>
        <DividedList>
          {cart.lines.map((line) => (
            <CartLineRow key={line.id} cart={cart} line={line} onEdit={() => setEditedLine(line)} />
          ))}
        </DividedList>
      </Card>
      <Card>
        <DocumentTotals lines={cart.lines} onEditDiscount={() => setIsDiscountOpen(true)} />
      </Card>
      {editedLine && (
        <LineFormSheet
          draft={editedLine}
          onSubmit={cart.putLine}
          onRemove={() => removeLine(editedLine)}
          onClose={() => setEditedLine(null)}
        />
      )}
      {isDiscountOpen && (
        <DiscountSheet
          lines={cart.lines}
          discount={cart.discount}
          onSubmit={cart.setDiscount}
          onClose={() => setIsDiscountOpen(false)}
        />
      )}
    </>
  );
}
