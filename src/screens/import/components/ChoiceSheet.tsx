import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../../components/common';
import { Sheet, type SheetProps } from '../../../components/layout';

interface ChoiceSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  choices: { label: string; isSelected: boolean; onChoose: () => void }[];
}

/** A sheet of chips that closes once one is chosen. */
export function ChoiceSheet({ choices, ...sheetProps }: ChoiceSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ChipRow isWrapping>
        {choices.map(({ label, isSelected, onChoose }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={isSelected}
            onPress={() => {
              sheetProps.onClose();
              onChoose();
            }}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
