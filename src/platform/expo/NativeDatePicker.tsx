import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { getLanguage } from '../../i18n';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../datePicker';

function toDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Android's picker is a system dialog; iOS's is a calendar view. */
export function NativeDatePicker({
  value,
  onSelect,
  onClose,
  renderInSheet,
}: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(() => parseISO(value));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={date}
        onValueChange={(_event, selectedDate) => onSelect(toDay(selectedDate))}
        onDismiss={onClose}
      />
    );
  }
  const calendar = (
    <DateTimePicker
      value={date}
      display="inline"
      locale={getLanguage()}
      themeVariant={scheme}
      accentColor={colors.accent}
      onValueChange={(_event, selectedDate) => setDate(selectedDate)}
    />
  );
  return renderInSheet(calendar, () => onSelect(toDay(date)));
}
