import type { StockItem } from '@tezgah/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Button, Chip, ChipRow, Row } from '../../../components/common';
import { SelectInput } from '../../../components/forms';
import { t } from '../../../i18n';
import { useFrequentlySoldItemsQuery } from '../../../store/endpoints/sale.endpoints';
import { LineFormSheet } from '../../lines/LineFormSheet';
import { StockItemSearchSheet } from '../../stock/components/StockItemSearchSheet';
import { CartScannerSheet } from './CartScannerSheet';
import type { Cart } from './useCart';

/** The ways to add to `cart`: search, scan, a typed line, or one tap on a frequently sold item. */
export function CartItemPicker({ cart }: { cart: Cart }): ReactNode {
  const [sheet, setSheet] = useState<'search' | 'scanner' | 'customLine' | null>(null);
  const { data: frequentItems = [] } = useFrequentlySoldItemsQuery();
  const closeSheet = (): void => setSheet(null);

  function selectItem(item: StockItem): void {
    cart.addItem(item);
    closeSheet();
  }

  return (
    <>
      <Row align="stretch">
        <SelectInput
          icon={Search}
          value=""
          placeholder={t('sales.form.searchItems')}
          onPress={() => setSheet('search')}
          isWriteAction
          isFlexible
        />
        <Button
          variant="secondary"
          size="compact"
          icon={ScanBarcode}
          label={t('sales.form.scan')}
          onPress={() => setSheet('scanner')}
          isWriteAction
        />
      </Row>
      <ChipRow>
        <Chip
          icon={PencilLine}
          label={t('sales.form.customLine')}
          onPress={() => setSheet('customLine')}
          isWriteAction
        />
        {frequentItems.map((item) => (
          <Chip
            key={item.id}
            icon={Plus}
            label={item.name}
            onPress={() => cart.addItem(item)}
            isWriteAction
          />
        ))}
      </ChipRow>
      {sheet === 'search' && <StockItemSearchSheet onSelect={selectItem} onClose={closeSheet} />}
      {sheet === 'scanner' && <CartScannerSheet cart={cart} onClose={closeSheet} />}
      {sheet === 'customLine' && (
        <LineFormSheet
          title={t('sales.form.customLine')}
          draft={{ kind: 'part' }}
          onSubmit={cart.putLine}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
