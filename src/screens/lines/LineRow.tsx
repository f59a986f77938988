import type { ReactNode } from 'react';
import { ListRow } from '../../components/list';
import { toLineView, type AmountBasis, type PricedLine } from './line.view';

interface LineRowProps {
  line: PricedLine;
  /** `getAmountBasis` of all the document's lines, so that the rows add up to its subtotal. */
  basis: AmountBasis;
  /** Opens the line for editing. */
  onPress?: () => void;
}

export function LineRow({ line, basis, onPress }: LineRowProps): ReactNode {
  return <ListRow {...toLineView(line, basis)} onPress={onPress} isWriteAction />;
}
