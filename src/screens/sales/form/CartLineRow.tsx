import { skipToken } from '@reduxjs/toolkit/query';
import { QUANTITY_SCALE } from '@tezgah/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, IconButton, Row, Text } from '../../../components/common';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import { formatQuantity } from '../../../i18n/format';
import { useStockItemQuery } from '../../../store/endpoints/stock.endpoints';
import { RADII, SPACING, useTheme } from '../../../theme';
import type { PricedLine } from '../../lines/line.view';
import { toCartLineView } from './cart.view';
import type { Cart } from './useCart';

interface CartLineRowProps {
  cart: Cart;
  line: PricedLine;
  onEdit?: () => void;
}

function QuantityStepper({ cart, line }: CartLineRowProps): ReactNode {
  const { colors } = useTheme();
  const isLastUnit = line.qty <= QUANTITY_SCALE;
  const name = line.description;
  return (
    <Row gap="none" style={[styles.stepper, { borderColor: colors.border }]}>
      <IconButton
        variant="plain"
        icon={isLastUnit ? Trash : Minus}
        label={t(isLastUnit ? 'sales.form.remove' : 'sales.form.decrease', { name })}
        onPress={() => cart.stepQuantity(line.id, -1)}
        isWriteAction
      />
      <Text variant="rowTitle" aria-live="polite" isNumeric>
        {formatQuantity(line.qty)}
      </Text>
      <IconButton
        variant="plain"
        icon={Plus}
        label={t('sales.form.increase', { name })}
        onPress={() => cart.stepQuantity(line.id, 1)}
        isWriteAction
      />
    </Row>
  );
}

export function CartLineRow({ cart, line, onEdit }: CartLineRowProps): ReactNode {
  const { currentData: item } = useStockItemQuery(line.stockItemId ?? skipToken);
  const { subtitle, stockWarning } = toCartLineView(line, cart.lines, item);
  return (
    <Column style={styles.row}>
      <Row>
        <Column isFlexible>
          <ListRow
            title={line.description}
            subtitle={subtitle}
            trailing={null}
            onPress={onEdit}
            isWriteAction
          />
        </Column>
        <QuantityStepper cart={cart} line={line} />
      </Row>
      {stockWarning !== null && (
        <Row style={styles.warning}>
          <Icon icon={TriangleAlert} size="sm" color="warning" />
          <Text role="alert" variant="label" color="warning" isFlexible>
            {stockWarning}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  stepper: { borderWidth: 1, borderRadius: RADII.control },
  warning: { paddingBottom: SPACING.xs },
});
