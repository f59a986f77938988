import type { ListRowProps } from '../../components/list';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';

/** Greys out the row of a voided entry, and says in its subtitle that it is voided. */
export function toVoidedRowView(row: ListRowProps): ListRowProps {
  return {
    ...row,
    subtitle: joinParts(t('accounts.voided'), row.subtitle),
    tone: 'neutral',
    valueColor: 'textMuted',
  };
}
