import type { StockItem } from '@tezgah/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChipSelector,
  FormSheet,
  QuantityField,
  TextField,
  TileField,
} from '../../../components/forms';
import { t } from '../../../i18n';
import { formatItemStock } from '../stockItem.view';
import { ADJUSTMENT_MODES } from './adjustmentForm.model';
import { formatAdjustmentHint, listSuggestedReasons } from './adjustmentForm.view';
import { useAdjustmentForm } from './useAdjustmentForm';

const ICON_BY_MODE = { count: ClipboardCheck, decrease: Minus, increase: Plus };

interface AdjustmentSheetProps {
  item: StockItem;
  onClose: () => void;
}

export function AdjustmentSheet({ item, onClose }: AdjustmentSheetProps): ReactNode {
  // A sync while the person counts must not change the quantity that they count against.
  const [displayedItem] = useState(item);
  const form = useAdjustmentForm(displayedItem, onClose);
  const { control } = form;
  const [mode, qty, note] = useWatch({ control, name: ['mode', 'qty', 'note'] });
  return (
    <FormSheet
      title={t('stock.adjustment.title')}
      subtitle={formatItemStock(displayedItem)}
      form={form}
      onClose={onClose}
    >
      <TileField
        control={control}
        name="mode"
        options={ADJUSTMENT_MODES.map((value) => ({
          value,
          label: t(`stock.adjustment.modes.${value}`),
          icon: ICON_BY_MODE[value],
        }))}
      />
      <QuantityField
        control={control}
        name="qty"
        label={t(`stock.adjustment.quantities.${mode}`)}
        hint={formatAdjustmentHint({ mode, qty }, displayedItem.qty)}
        autoFocus
      />
      <TextField
        control={control}
        name="note"
        label={t('stock.adjustment.reason')}
        placeholder={mode === 'count' ? t('stock.adjustment.modes.count') : undefined}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      {mode !== 'count' && (
        <ChipSelector
          options={listSuggestedReasons(mode).map((reason) => ({ value: reason, label: reason }))}
          value={note}
          onChange={(reason) =>
            form.setValue('note', reason, { shouldDirty: true, shouldValidate: true })
          }
          isWrapping
        />
      )}
    </FormSheet>
  );
}
