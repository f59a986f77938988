import type { ShopDay } from '@tezgah/domain';
import type { ReactNode } from 'react';

/** A picker that is open for as long as it is mounted. */
export interface DatePickerProps {
  value: ShopDay;
  onSelect: (day: ShopDay) => void;
  onClose: () => void;
  /** Wraps a picker that has no dialog of its own. `onConfirm` selects the shown day. */
  renderInSheet: (picker: ReactNode, onConfirm: () => void) => ReactNode;
}
