import { useMemo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipRow, Column } from '../../../components/common';
import { Input } from '../../../components/forms';
import { t } from '../../../i18n';
import { useRecentFaultsQuery } from '../../../store/endpoints/workOrder.endpoints';
import { includesPhrase, splitPhrases, togglePhrase } from './phraseList.model';
import { getFaultSuggestions } from './suggestions.view';
import type { WorkOrderFormValues } from './workOrderForm.model';

export function FaultField({ deviceType }: { deviceType: string }): ReactNode {
  const { field, fieldState } = useController<WorkOrderFormValues, 'fault'>({ name: 'fault' });
  const { data: recentFaults } = useRecentFaultsQuery();
  const suggestions = useMemo(
    () => getFaultSuggestions(recentFaults ?? [], deviceType),
    [recentFaults, deviceType],
  );
  const enteredFaults = splitPhrases(field.value);

  return (
    <Column gap="sm">
      <Input
        ref={field.ref}
        label={t('workOrders.fields.fault')}
        placeholder={t('intake.faultPlaceholder')}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      <ChipRow>
        {suggestions
          .filter((fault) => !includesPhrase(enteredFaults, fault))
          .map((fault) => (
            <Chip
              key={fault}
              label={fault}
              onPress={() => field.onChange(togglePhrase(field.value, fault))}
            />
          ))}
      </ChipRow>
    </Column>
  );
}
