import type { ReactNode } from 'react';
import { t } from '../../../i18n';
import { SaleForm } from '../../sales/form/SaleForm';
import type { CommandProps } from '../command.model';
import { CustomerResolver } from '../matching/CustomerResolver';
import { ItemResolver } from '../matching/ItemResolver';
import { useAssistantNavigation } from '../useAssistantNavigation';
import { ConfirmationHeader } from './ConfirmationHeader';
import { toSaleDraft } from './drafts.model';

export function SaleConfirmation({ command }: CommandProps<'new_sale'>): ReactNode {
  const navigation = useAssistantNavigation();
  const { fields } = command;
  const header = <ConfirmationHeader command={command} />;

  return (
    <CustomerResolver
      spokenCustomer={fields}
      header={header}
      skipLabel={t('assistant.customerChoice.noCustomer')}
      shouldSkipIfUnmatched={!fields.customerName}
    >
      {(customerId) => (
        <ItemResolver
          itemNames={fields.items?.map(({ name }) => name) ?? []}
          header={header}
          skipLabel={t('assistant.itemChoice.skip')}
        >
          {(stockItems) => (
            <SaleForm
              draft={toSaleDraft(fields, customerId, stockItems)}
              header={header}
              onSaved={(id, change) => navigation.replace('SaleReceipt', { id, change })}
            />
          )}
        </ItemResolver>
      )}
    </CustomerResolver>
  );
}
