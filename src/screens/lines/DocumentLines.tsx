import type { ReactNode } from 'react';
import { Column, Divider } from '../../components/common';
import { ListRow } from '../../components/list';
import { DocumentTotals } from './DocumentTotals';
import { getAmountBasis, toLineView, type PricedLine } from './line.view';

interface DocumentLinesProps<Line> {
  lines: readonly Line[];
  onEditLine?: (line: Line) => void;
  onEditDiscount?: () => void;
}

/** The lines of a sale, work order or invoice with their totals, for use inside a card. */
export function DocumentLines<Line extends PricedLine>({
  lines,
  onEditLine,
  onEditDiscount,
}: DocumentLinesProps<Line>): ReactNode {
  const basis = getAmountBasis(lines);
  return (
    <>
      <Column>
        {lines.map((line) => (
          <ListRow
            key={line.id}
            {...toLineView(line, basis)}
            onPress={onEditLine && (() => onEditLine(line))}
            isWriteAction
          />
        ))}
        <Divider />
      </Column>
      <DocumentTotals lines={lines} onEditDiscount={onEditDiscount} />
    </>
  );
}
