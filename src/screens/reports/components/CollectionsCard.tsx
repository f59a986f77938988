import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Card, CardHeader, Divider, Text, ValueRow } from '../../../components/common';
import type { Report } from '../../../database/queries/report.queries';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';

export function CollectionsCard({ report }: { report: Report }): ReactNode {
  return (
    <Card gap="sm">
      <CardHeader icon={Wallet} title={t('reports.sections.collections')} />
      {report.collectionTotals.map(({ method, amount }) => (
        <ValueRow
          key={method}
          label={t(`common.payMethods.${method}`)}
          value={formatAmount(amount)}
        />
      ))}
      <Divider />
      <ValueRow
        label={t('reports.figures.collections')}
        value={formatAmount(report.collections)}
        isEmphasized
      />
      <Text variant="metadata">{t('reports.collectionsNote')}</Text>
    </Card>
  );
}
