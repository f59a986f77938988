import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Badge, Button } from '../../../components/common';
import {
  FooterAmount,
  QueryScreen,
  Screen,
  ScreenContent,
  ScreenFooter,
} from '../../../components/layout';
import { t } from '../../../i18n';
import { formatRelativeDateTime, joinParts } from '../../../i18n/format';
import type { ScreenProps } from '../../../routes';
import { useSaleDetailQuery } from '../../../store/endpoints/sale.endpoints';
import { useRequestSync } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import { ShareDocumentButton } from '../../documents/ShareDocumentButton';
import { hasReturnableLine } from '../return/returnForm.model';
import { formatSaleTitle } from '../sale.view';
import { SaleCards } from './SaleCards';
import { toFooterAmountView } from './saleDetail.view';

export function SaleDetailScreen({ navigation, route }: ScreenProps<'SaleDetail'>): ReactNode {
  const { today, getMemberName } = useShop();
  const saleQuery = useSaleDetailQuery(route.params.id);
  const requestSync = useRequestSync();
  return (
    <QueryScreen query={saleQuery} title={t('sales.sale')}>
      {(sale) => (
        <Screen
          title={formatSaleTitle(sale)}
          subtitle={joinParts(formatRelativeDateTime(sale.at, today), getMemberName(sale.memberId))}
          actions={<ShareDocumentButton kind="saleReceipt" id={sale.id} />}
        >
          <ScreenContent onRefresh={requestSync}>
            <SaleCards sale={sale} />
          </ScreenContent>
          <ScreenFooter>
            <FooterAmount {...toFooterAmountView(sale)} />
            {hasReturnableLine(sale) ? (
              <Button
                variant="secondary"
                icon={Undo2}
                label={t('sales.return.title')}
                onPress={() => navigation.navigate('SaleReturn', { saleId: sale.id })}
                isWriteAction
                isFlexible
              />
            ) : (
              <Badge tone="danger" icon={Undo2} label={t('sales.returned')} />
            )}
          </ScreenFooter>
        </Screen>
      )}
    </QueryScreen>
  );
}
