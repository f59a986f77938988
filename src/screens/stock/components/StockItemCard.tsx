import type { StockItem } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ProgressBar, Row, Text } from '../../../components/common';
import { RecordCard } from '../../../components/list';
import { formatUnits, getLevelBadge, getLevelRatio, toStockItemCardView } from '../stockItem.view';

interface StockItemCardProps {
  item: StockItem;
  onPress: () => void;
}

export function StockItemCard({ item, onPress }: StockItemCardProps): ReactNode {
  const tone = getLevelBadge(item)?.tone ?? 'success';
  return (
    <RecordCard onPress={onPress} {...toStockItemCardView(item)}>
      <Row>
        <Column isFlexible>
          <ProgressBar value={getLevelRatio(item)} color={tone} />
        </Column>
        <Text weight="semibold" color={tone} align="right" isNumeric style={styles.quantity}>
          {formatUnits(item.qty)}
        </Text>
      </Row>
    </RecordCard>
  );
}

const styles = StyleSheet.create({ quantity: { minWidth: 64 } });
