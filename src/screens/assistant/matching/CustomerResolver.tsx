import { useState, type ReactNode } from 'react';
import { QueryScreen } from '../../../components/layout';
import type { SpokenCustomer } from '../../../database/queries/voiceMatch.queries';
import { t } from '../../../i18n';
import { useSpokenCustomerMatchQuery } from '../../../store/endpoints/voice.endpoints';
import { CustomerCard } from '../../customers/components/CustomerCard';
import { CustomerSearchSheet } from '../../customers/components/CustomerSearchSheet';
import { CandidateChoice, type ChoiceOptions } from './CandidateChoice';

interface CustomerResolverProps extends ChoiceOptions {
  spokenCustomer: SpokenCustomer;
  /** Goes on with no customer, and with no question, when there is no candidate. */
  shouldSkipIfUnmatched?: boolean;
  /** Renders the whole screen once the customer is settled; null is no stored customer. */
  children: (customerId: string | null) => ReactNode;
}

/** Finds the spoken customer among the phone's records, and asks the user when in doubt. */
export function CustomerResolver({
  spokenCustomer: { customerName, phone },
  shouldSkipIfUnmatched,
  children,
  ...choiceOptions
}: CustomerResolverProps): ReactNode {
  const matchQuery = useSpokenCustomerMatchQuery({ customerName, phone });
  const [choice, setChoice] = useState<{ customerId: string | null }>();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  return (
    <QueryScreen query={matchQuery} variant="form" title={t('assistant.title')}>
      {({ record, candidates }) => {
        if (choice) return children(choice.customerId);
        if (record) return children(record.id);
        if (candidates.length === 0 && shouldSkipIfUnmatched) return children(null);
        return (
          <>
            <CandidateChoice
              {...choiceOptions}
              kind="customer"
              spokenName={customerName ?? ''}
              candidateCards={candidates.map((customer) => (
                <CustomerCard
                  key={customer.id}
                  customer={customer}
                  onPress={() => setChoice({ customerId: customer.id })}
                />
              ))}
              onSearch={() => setIsSearchOpen(true)}
              onSkip={() => setChoice({ customerId: null })}
            />
            {isSearchOpen && (
              <CustomerSearchSheet
                onSelect={(customerId) => setChoice({ customerId })}
                onClose={() => setIsSearchOpen(false)}
              />
            )}
          </>
        );
      }}
    </QueryScreen>
  );
}
