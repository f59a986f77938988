import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Card, DividedList, Icon } from '../common';
import { ListRow, type ListRowProps } from '../list/ListRow';
import { Sheet, type SheetProps } from './Sheet';

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  /** Actions, or choices with `isSelected`. A false entry is left out. */
  items: (ListRowProps | false)[];
}

/** A sheet of rows that closes when one is pressed. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  function selectItem(item: ListRowProps): void {
    sheetProps.onClose();
    item.onPress?.();
  }

  return (
    <Sheet {...sheetProps}>
      <Card isFlush>
        <DividedList>
          {items.map(
            (item, index) =>
              item && (
                <ListRow
                  key={index}
                  trailing={item.isSelected ? <Icon icon={Check} color="accent" /> : null}
                  {...item}
                  onPress={item.onPress && (() => selectItem(item))}
                />
              ),
          )}
        </DividedList>
      </Card>
    </Sheet>
  );
}
