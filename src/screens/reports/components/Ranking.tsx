import type { ReactNode } from 'react';
import { Column, ProgressBar, Row, Text } from '../../../components/common';
import type { ColorName } from '../../../theme';
import type { RankingRow } from '../report.view';

export function Ranking({ rows, color }: { rows: RankingRow[]; color: ColorName }): ReactNode {
  const maxWeight = Math.max(...rows.map((row) => row.weight));
  return rows.map(({ name, caption, amount, weight }, index) => (
    <Column
      key={index}
      accessible
      role="group"
      aria-label={`${name}: ${caption}, ${amount}`}
      gap="xs"
    >
      <Row>
        <Text color="textSecondary" numberOfLines={2} isFlexible>
          {name}
        </Text>
        <Text variant="metadata">{caption}</Text>
        <Text weight="semibold" isNumeric>
          {amount}
        </Text>
      </Row>
      <ProgressBar value={weight / maxWeight} color={color} />
    </Column>
  ));
}
