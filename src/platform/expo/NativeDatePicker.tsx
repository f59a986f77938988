import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { getLanguage } from '../../i18n';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../datePicker';

function toDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Opens the dialog once. The library's component would reset the chosen day on every render. */
function AndroidDateDialog({ value, onSelect, onClose }: DatePickerProps): ReactNode {
  const handleSelect = useEffectEvent(onSelect);
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      value: parseISO(value),
      onValueChange: (_event, date) => handleSelect(toDay(date)),
      onDismiss: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);

  return null;
}

function IosCalendar({ value, onSelect, renderInSheet }: DatePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(() => parseISO(value));
  const calendar = (
    <DateTimePicker
      value={date}
      display="inline"
      locale={getLanguage()}
      themeVariant={scheme}
      accentColor={colors.accent}
      style={styles.calendar}
      onValueChange={(_event, selectedDate) => setDate(selectedDate)}
    />
  );
  return renderInSheet(calendar, () => onSelect(toDay(date)));
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosCalendar;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
