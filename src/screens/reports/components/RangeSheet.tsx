import type { DayRange } from '@tezgah/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Button, Row } from '../../../components/common';
import { ChipSelector, DayPicker, SelectInput } from '../../../components/forms';
import { Sheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatDay } from '../../../i18n/format';
import { useShop } from '../../../store/shopContext';
import { findPresetName, getPresetRange, moveRangeBound, PRESET_NAMES } from '../reportRange.model';

const BOUNDS = ['startDate', 'endDate'] as const;

interface RangeSheetProps {
  initialRange: DayRange;
  onSelect: (range: DayRange) => void;
  onClose: () => void;
}

export function RangeSheet({ initialRange, onSelect, onClose }: RangeSheetProps): ReactNode {
  const { today } = useShop();
  const [range, setRange] = useState(initialRange);
  const [editedBound, setEditedBound] = useState<keyof DayRange | null>(null);
  return (
    <Sheet title={t('reports.range.title')} onClose={onClose}>
      <ChipSelector
        isWrapping
        options={PRESET_NAMES.map((value) => ({ value, label: t(`reports.presets.${value}`) }))}
        value={findPresetName(range, today)}
        onChange={(name) => onSelect(getPresetRange(name, today))}
      />
      <Row gap="md">
        {BOUNDS.map((bound) => (
          <SelectInput
            key={bound}
            icon={Calendar}
            label={t(`reports.range.${bound}`)}
            placeholder={t('common.pickDate')}
            value={formatDay(range[bound])}
            isFlexible
            onPress={() => setEditedBound(bound)}
          />
        ))}
      </Row>
      <Button label={t('reports.range.apply')} onPress={() => onSelect(range)} />
      {editedBound && (
        <DayPicker
          title={t(`reports.range.${editedBound}`)}
          value={range[editedBound]}
          onSelect={(day) => {
            setRange(moveRangeBound(range, editedBound, day));
            setEditedBound(null);
          }}
          onClose={() => setEditedBound(null)}
        />
      )}
    </Sheet>
  );
}
