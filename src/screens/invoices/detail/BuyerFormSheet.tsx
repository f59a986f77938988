import type { Invoice } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useToast } from '../../../components/feedback';
import { FormSheet } from '../../../components/forms';
import { t } from '../../../i18n';
import { useSaveMutations } from '../../../store/hooks';
import { BuyerFields } from '../form/BuyerFields';
import { BUYER_FIELDS } from '../form/buyerForm.model';
import { useBuyerForm } from '../form/useBuyerForm';

interface BuyerFormSheetProps {
  invoice: Invoice;
  onClose: () => void;
}

export function BuyerFormSheet({ invoice, onClose }: BuyerFormSheetProps): ReactNode {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const form = useBuyerForm({
    knownBuyer: invoice.customerSnapshot,
    total: invoice.total,
    onSubmit: async (buyer) => {
      await saveMutations({ name: 'updateInvoiceBuyer', input: { id: invoice.id, buyer } });
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('invoices.actions.editBuyer')}
      form={form}
      submitButton={{ label: t('invoices.buyer.submit') }}
      onClose={onClose}
    >
      <BuyerFields form={form} fields={BUYER_FIELDS} />
    </FormSheet>
  );
}
