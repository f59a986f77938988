import type { ReactNode } from 'react';
import { t } from '../../../i18n';
import { CollectionForm } from '../../accounts/collection/CollectionForm';
import { CashEntryForm } from '../../cash/entry/CashEntryForm';
import type { CommandProps } from '../command.model';
import { CustomerResolver } from '../matching/CustomerResolver';
import { useAssistantNavigation } from '../useAssistantNavigation';
import { ConfirmationHeader } from './ConfirmationHeader';
import { toCashEntryDraft } from './drafts.model';

/** Money from a customer is a collection; any other entry is an income or an expense. */
export function CashEntryConfirmation({ command }: CommandProps<'cash_entry'>): ReactNode {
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
      {(customerId) =>
        customerId ? (
          <CollectionForm
            draft={{ ...fields, customerId }}
            header={header}
            onSaved={(id) => navigation.replace('CustomerDetail', { id })}
          />
        ) : (
          <CashEntryForm
            draft={toCashEntryDraft(fields)}
            header={header}
            onSaved={() => navigation.replace('CashBox')}
          />
        )
      }
    </CustomerResolver>
  );
}
