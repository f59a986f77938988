import type { ReactNode } from 'react';
import { Column, ProgressBar, Row, Text } from '../../../components/common';
import type { ColorName } from '../../../theme';
import type { RankingRow } from '../report.view';

export function Ranking({ rows, color }: { rows: RankingRow[]; color: ColorName }): ReactNode {
  const maxValue = Math.max(...rows.map((row) => row.value));
  return rows.map(({ name, caption, value, valueText }, index) => (
    <Column
      key={index}
      accessible
      role="group"
      aria-label={`${name}: ${caption}, ${valueText}`}
      gap="xs"
    >
      <Row>
        <Text color="textSecondary" numberOfLines={2} isFlexible>
          {name}
        </Text>
        <Text variant="metadata">{caption}</Text>
        <Text weight="semibold" isNumeric>
          {valueText}
        </Text>
      </Row>
      <ProgressBar value={value / maxValue} color={color} />
    </Column>
  ));
}
