import type { ReactNode } from 'react';
import { FormSheet, TextField } from '../../../components/forms';
import { t } from '../../../i18n';
import type { OrderSheetProps } from '../orderProps';
import { useNoteForm } from './useNoteForm';

export function NoteSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const form = useNoteForm(order.id, onClose);
  return (
    <FormSheet title={t('workOrders.note.add')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        label={t('common.note')}
        hint={t('workOrders.note.hint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
