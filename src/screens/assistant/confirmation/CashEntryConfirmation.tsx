import type { ReactNode } from 'react';
import { t } from '../../../i18n';
import { CollectionForm } from '../../accounts/collection/CollectionForm';
import { CashEntryForm } from '../../cash/entry/CashEntryForm';
import type { CommandProps } from '../command.model';
import { CustomerResolver } from '../matching/CustomerResolver';
import { useAssistantNavigation } from '../useAssistantNavigation';
import { ConfirmationHeader } from './ConfirmationHeader';
import { toCashEntryDraft } from './drafts.model';
import { useCommandConfirmation } from './useCommandConfirmation';

/** Money from a customer is a collection; any other entry is an income or an expense. */
export function CashEntryConfirmation({ command }: CommandProps<'cash_entry'>): ReactNode {
  const navigation = useAssistantNavigation();
  const markConfirmed = useCommandConfirmation(command.id);
  const { fields } = command;
  const header = <ConfirmationHeader command={command} />;

  function openCustomer(id: string): void {
    markConfirmed(id);
    navigation.replace('CustomerDetail', { id });
  }

  function openCashBox(): void {
    markConfirmed(null);
    navigation.replace('CashBox');
  }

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
            onSaved={openCustomer}
          />
        ) : (
          <CashEntryForm draft={toCashEntryDraft(fields)} header={header} onSaved={openCashBox} />
        )
      }
    </CustomerResolver>
  );
}
