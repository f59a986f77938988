import type { Flag } from '@tezgah/domain';
import type { OpenFlag } from '../../database/queries/flag.queries';
import { t } from '../../i18n';
import { formatDocumentNumber, joinParts } from '../../i18n/format';

const ROUTE_BY_REF_TYPE = {
  work_order: 'WorkOrderDetail',
  customer: 'CustomerDetail',
  sale: 'SaleDetail',
  stock_item: 'StockItemDetail',
} as const;

export interface FlagView {
  /** Names the flagged record. */
  subject: string;
  label: string;
  message: string;
  /** The screen of the flagged record, whose `id` is the flag's `refId`. */
  route: (typeof ROUTE_BY_REF_TYPE)[Flag['refType']];
}

export function toFlagView({ kind, refType, name, documentNumber }: OpenFlag): FlagView {
  const isDocument = refType === 'work_order' || refType === 'sale';
  return {
    subject: joinParts(name, isDocument && formatDocumentNumber(documentNumber)),
    label: t(`flags.kinds.${kind}.label`),
    message: t(`flags.kinds.${kind}.message`),
    route: ROUTE_BY_REF_TYPE[refType],
  };
}
