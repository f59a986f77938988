import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { Card, CardHeader, Column, Divider, Text, ValueRow } from '../../../components/common';
import type { Report } from '../../../database/queries/report.queries';
import { t } from '../../../i18n';
import { formatAmount, formatPercent } from '../../../i18n/format';

export function VatCard({ report }: { report: Report }): ReactNode {
  return (
    <Card gap="sm">
      <CardHeader icon={Percent} title={t('reports.sections.vat')} />
      {report.vatTotals.map(({ vatRate, net, vat }) => (
        <Column key={vatRate}>
          <ValueRow
            label={t('reports.vatRate', { rate: formatPercent(vatRate) })}
            value={formatAmount(vat)}
          />
          <Text variant="metadata">{t('reports.taxBase', { amount: formatAmount(net) })}</Text>
        </Column>
      ))}
      <Divider />
      <ValueRow label={t('reports.figures.vat')} value={formatAmount(report.vat)} isEmphasized />
    </Card>
  );
}
