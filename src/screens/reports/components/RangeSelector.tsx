import type { DayRange } from '@tezgah/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Chip, ChipRow } from '../../../components/common';
import { t } from '../../../i18n';
import { useShop } from '../../../store/shopContext';
import { findPresetName, getPresetRange } from '../reportRange.model';
import { RangeSheet } from './RangeSheet';

/** The other presets are in the sheet. */
const CHIP_PRESETS = ['today', 'thisWeek', 'thisMonth'] as const;

interface RangeSelectorProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

export function RangeSelector({ range, onChange }: RangeSelectorProps): ReactNode {
  const { today } = useShop();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const presetName = findPresetName(range, today);

  function selectRange(selectedRange: DayRange): void {
    setIsSheetOpen(false);
    onChange(selectedRange);
  }

  return (
    <>
      <ChipRow>
        {CHIP_PRESETS.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`reports.chips.${name}`)}
            isSelected={name === presetName}
            onPress={() => onChange(getPresetRange(name, today))}
          />
        ))}
        <Chip
          icon={Calendar}
          label={t('reports.chips.custom')}
          isSelected={!CHIP_PRESETS.some((name) => name === presetName)}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <RangeSheet
          initialRange={range}
          onSelect={selectRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
