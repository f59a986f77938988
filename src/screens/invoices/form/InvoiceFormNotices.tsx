import { countDaysUntilInvoiceDue, type InvoiceSource } from '@tezgah/domain';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/feedback';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { useInvoiceSettingsQuery } from '../../../store/endpoints/invoice.endpoints';
import { useShop } from '../../../store/shopContext';

/** What the user should know before invoicing `source`. */
export function InvoiceFormNotices({ source }: { source: InvoiceSource }): ReactNode {
  const { postedAt, returnedTotal } = source;
  const { today } = useShop();
  const { data: settings } = useInvoiceSettingsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const warnings = [
    settings &&
      !(settings.isIntegratorConfigured && settings.hasIntegratorKey) &&
      t('invoices.form.noIntegrator'),
    postedAt !== null &&
      countDaysUntilInvoiceDue(postedAt, today) < 0 &&
      t('invoices.form.overdue'),
    returnedTotal > 0 && t('invoices.form.hasReturns', { amount: formatAmount(returnedTotal) }),
  ];
  return (
    <>
      {warnings.map(
        (message) =>
          message && <Banner key={message} tone="warning" icon={TriangleAlert} message={message} />,
      )}
      {postedAt === null && (
        <Banner tone="info" icon={Lock} message={t('invoices.form.locksOrder')} />
      )}
    </>
  );
}
