import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipRow, Column } from '../../../components/common';
import { Field, Input } from '../../../components/forms';
import { t } from '../../../i18n';
import { includesPhrase, splitPhrases, togglePhrase } from './phraseList.model';
import { getAccessorySuggestions } from './suggestions.view';
import type { WorkOrderFormValues } from './workOrderForm.model';

/** Chips for the usual accessories, and a text input once there is any other. */
export function AccessoriesField({ deviceType }: { deviceType: string }): ReactNode {
  const { field, fieldState } = useController<WorkOrderFormValues, 'accessories'>({
    name: 'accessories',
  });
  const [isTyping, setIsTyping] = useState(false);
  const suggestions = getAccessorySuggestions(deviceType);
  const accessories = splitPhrases(field.value);
  const hasInput =
    isTyping || accessories.some((accessory) => !includesPhrase(suggestions, accessory));

  return (
    <Column gap="sm">
      <Field label={t('workOrders.fields.accessories')}>
        <ChipRow>
          {suggestions.map((accessory) => {
            const isSelected = includesPhrase(accessories, accessory);
            return (
              <Chip
                key={accessory}
                role="checkbox"
                label={accessory}
                icon={isSelected ? Check : undefined}
                isSelected={isSelected}
                onPress={() => field.onChange(togglePhrase(field.value, accessory))}
              />
            );
          })}
          {!hasInput && (
            <Chip
              icon={Plus}
              label={t('intake.otherAccessory')}
              onPress={() => setIsTyping(true)}
            />
          )}
        </ChipRow>
      </Field>
      {hasInput && (
        <Input
          ref={field.ref}
          aria-label={t('workOrders.fields.accessories')}
          placeholder={t('intake.accessoriesPlaceholder')}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsTyping(true)}
          error={fieldState.error?.message}
          autoFocus={isTyping}
        />
      )}
    </Column>
  );
}
