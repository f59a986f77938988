import type { StockItem } from '@tezgah/domain';
import { useState, type ReactNode } from 'react';
import { Button, Card, Row } from '../../../components/common';
import { FooterAmount } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { StockScannerSheet } from '../../stock/components/StockScannerSheet';
import { CartLineRow } from './CartLineRow';
import type { Cart } from './useCart';

/** Adds each scanned item to `cart`, and shows the last one with the running total. */
export function CartScannerSheet({
  cart,
  onClose,
}: {
  cart: Cart;
  onClose: () => void;
}): ReactNode {
  const [lastItemId, setLastItemId] = useState<string>();
  const lastLine = lastItemId && cart.lines.find(({ stockItemId }) => stockItemId === lastItemId);

  function addItem(item: StockItem): void {
    cart.addItem(item);
    setLastItemId(item.id);
  }

  return (
    <StockScannerSheet onSelect={addItem} onClose={onClose}>
      {lastLine ? (
        <Card tone="success" isFlush>
          <CartLineRow cart={cart} line={lastLine} />
        </Card>
      ) : null}
      <Row>
        <FooterAmount label={t('lines.total')} amount={formatAmount(cart.total)} />
        <Button label={t('common.done')} onPress={onClose} isFlexible />
      </Row>
    </StockScannerSheet>
  );
}
