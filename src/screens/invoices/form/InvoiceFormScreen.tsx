import {
  getCustomerBuyerDetails,
  sumLineAmounts,
  type BuyerDetails,
  type InvoiceRef,
  type InvoiceSource,
} from '@tezgah/domain';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useToast } from '../../../components/feedback';
import { FormScreen } from '../../../components/forms';
import { FooterAmount, QueryScreen } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatAmount, formatDocumentTitle } from '../../../i18n/format';
import { createId } from '../../../platform/createId';
import type { ScreenProps } from '../../../routes';
import { useInvoiceSourceQuery } from '../../../store/endpoints/invoice.endpoints';
import { useSaveMutations } from '../../../store/hooks';
import { BuyerCard } from '../components/BuyerCard';
import { InvoiceLinesCard } from '../components/InvoiceLinesCard';
import { BuyerFields } from './BuyerFields';
import { BUYER_FIELDS, getMissingBuyerFields, toCustomerDrafts } from './buyerForm.model';
import { InvoiceFormNotices } from './InvoiceFormNotices';
import { useBuyerForm } from './useBuyerForm';

interface InvoiceFormProps extends InvoiceRef {
  source: InvoiceSource;
  onSaved: (invoiceId: string) => void;
}

function InvoiceForm({ refType, refId, source, onSaved }: InvoiceFormProps): ReactNode {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  // Fixed when the form opens, so that a sync never removes an input that is being filled in.
  const [knownBuyer] = useState(() => getCustomerBuyerDetails(source.customer));
  const [isEditingBuyer, setIsEditingBuyer] = useState(false);
  const total = sumLineAmounts(source.lines).gross;

  async function saveInvoice(buyer: BuyerDetails): Promise<void> {
    const id = createId();
    await saveMutations(...toCustomerDrafts(source.customer, buyer), {
      name: 'createInvoice',
      input: { id, refType, refId, buyer },
    });
    showToast(t('invoices.form.saved'));
    onSaved(id);
  }

  const form = useBuyerForm({ knownBuyer, total, onSubmit: saveInvoice });
  const values = useWatch({ control: form.control });
  return (
    <FormScreen
      title={t('invoices.form.title')}
      subtitle={formatDocumentTitle(refType, source.number)}
      form={form}
      footerLeading={<FooterAmount label={t('lines.total')} amount={formatAmount(total)} />}
      submitButton={{ label: t('invoices.form.submit'), icon: Send }}
    >
      <InvoiceFormNotices source={source} />
      {source.customer && !isEditingBuyer && (
        <BuyerCard buyer={knownBuyer} onEdit={() => setIsEditingBuyer(true)} />
      )}
      <BuyerFields
        form={form}
        fields={isEditingBuyer ? BUYER_FIELDS : getMissingBuyerFields(knownBuyer, values)}
      />
      <InvoiceLinesCard lines={source.lines} />
    </FormScreen>
  );
}

export function InvoiceFormScreen({ navigation, route }: ScreenProps<'InvoiceForm'>): ReactNode {
  const sourceQuery = useInvoiceSourceQuery(route.params);
  return (
    <QueryScreen query={sourceQuery} variant="form" title={t('invoices.form.title')}>
      {(source) => (
        <InvoiceForm
          {...route.params}
          source={source}
          onSaved={(id) => navigation.replace('InvoiceDetail', { id })}
        />
      )}
    </QueryScreen>
  );
}
