import type { StockItem } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { Badge, Card, Column, ProgressBar, Row, Text, ValueRow } from '../../../components/common';
import { t } from '../../../i18n';
import { formatAmount, formatPercent, formatQuantity } from '../../../i18n/format';
import { BalanceFigure } from '../../entries/BalanceFigure';
import { formatUnits, getLevelBadge, getLevelRatio, getUnitAmounts } from '../stockItem.view';

/** The cards with an item's stock level and its prices. */
export function StockItemSummary({ item }: { item: StockItem }): ReactNode {
  const badge = getLevelBadge(item);
  const { net, gross } = getUnitAmounts(item);
  return (
    <>
      <Card>
        <Row justify="space-between" align="flex-end" isWrapping>
          <BalanceFigure
            label={t('stock.detail.inStock')}
            amount={formatUnits(item.qty)}
            color={badge?.tone}
          />
          <Column gap="xs" align="flex-end">
            {badge && <Badge {...badge} />}
            {item.minQty > 0 && (
              <Text variant="metadata">
                {t('stock.minimum', { quantity: formatQuantity(item.minQty) })}
              </Text>
            )}
          </Column>
        </Row>
        <ProgressBar value={getLevelRatio(item)} color={badge?.tone ?? 'success'} />
      </Card>
      <Card gap="sm">
        <ValueRow
          label={t('stock.detail.grossSellPrice', { rate: formatPercent(item.vatRate) })}
          value={formatAmount(gross)}
          isEmphasized
        />
        <ValueRow label={t('stock.detail.netSellPrice')} value={formatAmount(net)} />
        <ValueRow label={t('stock.detail.netBuyPrice')} value={formatAmount(item.buyPrice)} />
      </Card>
    </>
  );
}
