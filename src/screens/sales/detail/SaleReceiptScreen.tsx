import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  Divider,
  IconTile,
  Text,
  ValueRow,
} from '../../../components/common';
import { QueryScreen, Screen, ScreenContent, ScreenFooter } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import type { ScreenProps } from '../../../routes';
import { useSaleDetailQuery } from '../../../store/endpoints/sale.endpoints';
import { ShareDocumentButton } from '../../documents/ShareDocumentButton';
import { formatSaleTitle } from '../sale.view';
import { SaleCards } from './SaleCards';

function ReceiptSummary({ total, change }: { total: number; change: number }): ReactNode {
  return (
    <Card tone="success">
      <Column gap="sm" align="center">
        <IconTile icon={Check} tone="success" />
        <Column align="center">
          <Text role="heading" variant="rowTitle" color="success">
            {t('sales.receipt.title')}
          </Text>
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit isNumeric>
            {formatAmount(total)}
          </Text>
        </Column>
      </Column>
      {change > 0 && (
        <>
          <Divider />
          <ValueRow
            label={t('payments.change')}
            value={formatAmount(change)}
            color="success"
            isEmphasized
          />
        </>
      )}
    </Card>
  );
}

export function SaleReceiptScreen({ navigation, route }: ScreenProps<'SaleReceipt'>): ReactNode {
  const saleQuery = useSaleDetailQuery(route.params.id);
  return (
    <QueryScreen query={saleQuery} variant="form" title={t('sales.sale')}>
      {(sale) => (
        <Screen
          variant="form"
          title={formatSaleTitle(sale)}
          actions={<ShareDocumentButton kind="saleReceipt" id={sale.id} />}
        >
          <ScreenContent>
            <ReceiptSummary total={sale.total} change={route.params.change} />
            <SaleCards sale={sale} />
          </ScreenContent>
          <ScreenFooter>
            <Button
              variant="secondary"
              icon={Plus}
              label={t('sales.form.title')}
              onPress={() => navigation.replace('NewSale')}
              isWriteAction
              isFlexible
            />
            <Button label={t('common.done')} onPress={() => navigation.goBack()} isFlexible />
          </ScreenFooter>
        </Screen>
      )}
    </QueryScreen>
  );
}
