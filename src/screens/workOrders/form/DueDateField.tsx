import { addShopDays } from '@tezgah/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Icon } from '../../../components/common';
import { DayPicker, SelectInput } from '../../../components/forms';
import { MenuSheet } from '../../../components/layout';
import type { ListRowProps } from '../../../components/list';
import { t } from '../../../i18n';
import { formatDay, formatRelativeDay } from '../../../i18n/format';
import { useShop } from '../../../store/shopContext';
import type { WorkOrderFormValues } from './workOrderForm.model';

const PRESETS = [
  { dayCount: 0, messageKey: 'common.today' },
  { dayCount: 1, messageKey: 'common.tomorrow' },
  { dayCount: 3, messageKey: 'intake.inThreeDays' },
  { dayCount: 7, messageKey: 'intake.inOneWeek' },
] as const;

export function DueDateField(): ReactNode {
  const { today } = useShop();
  const { field } = useController<WorkOrderFormValues, 'dueDate'>({ name: 'dueDate' });
  const [sheet, setSheet] = useState<'presets' | 'calendar' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const label = t('workOrders.fields.dueDate');

  const presetItems = PRESETS.map(({ dayCount, messageKey }): ListRowProps => {
    const day = addShopDays(today, dayCount);
    return {
      title: t(messageKey),
      subtitle: formatDay(day, t('intake.dueDatePattern')),
      isSelected: day === field.value,
      onPress: () => field.onChange(day),
    };
  });

  return (
    <>
      <SelectInput
        label={label}
        icon={Calendar}
        value={field.value ? formatRelativeDay(field.value, today) : ''}
        placeholder={t('common.pickDate')}
        onPress={() => setSheet('presets')}
        isFlexible
      />
      {sheet === 'presets' && (
        <MenuSheet
          title={label}
          onClose={closeSheet}
          items={[
            ...presetItems,
            {
              title: t('intake.pickFromCalendar'),
              trailing: <Icon icon={Calendar} color="textMuted" />,
              onPress: () => setSheet('calendar'),
            },
            field.value !== null && {
              title: t('common.clearDate'),
              onPress: () => field.onChange(null),
            },
          ]}
        />
      )}
      {sheet === 'calendar' && (
        <DayPicker
          title={label}
          value={field.value ?? today}
          onSelect={(day) => {
            field.onChange(day);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
