import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { usePlatform } from '../../platform/adapters';
import type { DatePickerProps } from '../../platform/datePicker';
import { Button } from '../common';
import { Sheet } from '../layout';

/** The platform's calendar, open for as long as it is mounted. */
export function DayPicker({
  title,
  ...props
}: Omit<DatePickerProps, 'renderInSheet'> & { title: string }): ReactNode {
  const { DatePicker } = usePlatform();
  return (
    <DatePicker
      {...props}
      renderInSheet={(picker, onConfirm) => (
        <Sheet title={title} onClose={props.onClose}>
          {picker}
          <Button label={t('common.done')} onPress={onConfirm} />
        </Sheet>
      )}
    />
  );
}
