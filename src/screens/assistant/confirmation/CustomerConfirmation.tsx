import type { ReactNode } from 'react';
import { CustomerForm } from '../../customers/form/CustomerForm';
import type { CommandProps } from '../command.model';
import { useAssistantNavigation } from '../useAssistantNavigation';
import { ConfirmationHeader } from './ConfirmationHeader';

export function CustomerConfirmation({ command }: CommandProps<'new_customer'>): ReactNode {
  const navigation = useAssistantNavigation();
  return (
    <CustomerForm
      draft={{ name: command.fields.customerName, phone: command.fields.phone }}
      header={<ConfirmationHeader command={command} />}
      onSaved={(id) => navigation.replace('CustomerDetail', { id })}
    />
  );
}
