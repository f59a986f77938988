import { useNavigation } from '@react-navigation/native';
import type { StockItem } from '@tezgah/domain';
import { useAction, useConfirmation, useToast } from '../../components/feedback';
import { t } from '../../i18n';
import { useLazyStockItemByBarcodeQuery } from '../../store/endpoints/stock.endpoints';
import { useShop } from '../../store/shopContext';

/**
 * Returns the function that passes the item with a barcode to `onFound`. An unknown barcode offers
 * the item form, and the item saved there is passed on. Sheets cover every screen, so a caller
 * hides its own while `useIsFocused()` is false.
 */
export function useBarcodeLookup(onFound: (item: StockItem) => void): (barcode: string) => void {
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const { entitlement } = useShop();
  const [findItem] = useLazyStockItemByBarcodeQuery();

  function waitForFocus(): Promise<void> {
    return new Promise((resolve) => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        resolve();
      });
    });
  }

  async function offerNewItem(barcode: string): Promise<StockItem | null> {
    const message = t('stock.unknownBarcode.message', { barcode });
    if (entitlement.status === 'expired') {
      showToast(message, 'error');
      return null;
    }

    const isAccepted = await askConfirmation({
      title: t('stock.unknownBarcode.title'),
      message,
      confirmLabel: t('stock.unknownBarcode.confirm'),
    });
    if (!isAccepted) return null;
    navigation.navigate('StockItemForm', { barcode });
    await waitForFocus();
    return findItem(barcode).unwrap();
  }

  const [lookUpBarcode] = useAction(async (barcode: string) => {
    const item = (await findItem(barcode).unwrap()) ?? (await offerNewItem(barcode));
    if (item) onFound(item);
  });
  return lookUpBarcode;
}
