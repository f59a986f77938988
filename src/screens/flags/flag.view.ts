import type { Flag } from '@tezgah/domain';
import type { OpenFlag } from '../../database/queries/flag.queries';
import { t } from '../../i18n';
import { formatDocumentNumber, joinParts } from '../../i18n/format';
import { DETAIL_ROUTE_BY_REF_TYPE } from '../../routes';

export interface FlagView {
  /** Names the flagged record. */
  subject: string;
  label: string;
  message: string;
  /** The screen of the flagged record, whose `id` is the flag's `refId`. */
  route: (typeof DETAIL_ROUTE_BY_REF_TYPE)[Flag['refType']];
}

export function toFlagView({ kind, refType, name, documentNumber }: OpenFlag): FlagView {
  const isDocument = refType === 'work_order' || refType === 'sale';
  return {
    subject: joinParts(name, isDocument && formatDocumentNumber(documentNumber)),
    label: t(`flags.kinds.${kind}.label`),
    message: t(`flags.kinds.${kind}.message`),
    route: DETAIL_ROUTE_BY_REF_TYPE[refType],
  };
}
