import { skipToken } from '@reduxjs/toolkit/query';
import type { Device } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { QueryScreen } from '../../../components/layout';
import { t } from '../../../i18n';
import { useCustomerDevicesQuery } from '../../../store/endpoints/customer.endpoints';
import { IntakeForm } from '../../workOrders/intake/IntakeForm';
import type { CommandProps } from '../command.model';
import { CustomerResolver } from '../matching/CustomerResolver';
import { useAssistantNavigation } from '../useAssistantNavigation';
import { ConfirmationHeader } from './ConfirmationHeader';
import { toIntakeDraft } from './drafts.model';

function SpokenIntakeForm({
  command,
  customerId,
}: CommandProps<'new_work_order'> & { customerId: string | null }): ReactNode {
  const navigation = useAssistantNavigation();
  const devicesQuery = useCustomerDevicesQuery(customerId ?? skipToken);

  function renderForm(devices: Device[]): ReactNode {
    return (
      <IntakeForm
        draft={toIntakeDraft(command.fields, customerId, devices)}
        header={<ConfirmationHeader command={command} />}
        onSaved={(id) => navigation.replace('WorkOrderDetail', { id })}
      />
    );
  }

  if (!customerId) return renderForm([]);
  return (
    <QueryScreen query={devicesQuery} variant="form" title={t('assistant.title')}>
      {renderForm}
    </QueryScreen>
  );
}

export function WorkOrderConfirmation({ command }: CommandProps<'new_work_order'>): ReactNode {
  return (
    <CustomerResolver
      spokenCustomer={command.fields}
      header={<ConfirmationHeader command={command} />}
      skipLabel={t('assistant.customerChoice.newCustomer')}
      shouldSkipIfUnmatched
    >
      {(customerId) => <SpokenIntakeForm command={command} customerId={customerId} />}
    </CustomerResolver>
  );
}
