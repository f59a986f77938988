import { useState, type ReactNode } from 'react';
import { t } from '../../src/i18n';
import type { DatePickerProps } from '../../src/platform/datePicker';

export function BrowserDatePicker({ value, onSelect, renderInSheet }: DatePickerProps): ReactNode {
  const [day, setDay] = useState(value);
  const input = (
    <input
      type="date"
      aria-label={t('common.pickDate')}
      defaultValue={value}
      style={{ padding: 12, fontSize: 16 }}
      onChange={({ target }) => setDay(target.value || value)}
    />
  );
  return renderInSheet(input, () => onSelect(day));
}
