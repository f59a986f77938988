import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import type { Schemas } from '../../../api/types';
import { Button, Card, CardHeader, Text, ValueRow } from '../../../components/common';
import { QueryContent } from '../../../components/feedback';
import { Screen, ScreenContent } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatError } from '../../../i18n/format';
import { useInvoiceSettingsQuery } from '../../../store/endpoints/invoice.endpoints';
import { useShop } from '../../../store/shopContext';
import { IntegratorKeySheet } from './IntegratorKeySheet';
import { SeriesFormSheet } from './SeriesFormSheet';

interface IntegratorStatusProps {
  settings: Schemas['InvoiceSettings'];
  onEditKey: () => void;
}

function IntegratorStatus({ settings, onEditKey }: IntegratorStatusProps): ReactNode {
  const { isIntegratorConfigured, hasIntegratorKey } = settings;
  if (!isIntegratorConfigured) {
    return <Text color="warning">{formatError('integrator_not_configured')}</Text>;
  }
  return (
    <>
      <ValueRow
        label={t('invoices.settings.keyStatus')}
        value={t(hasIntegratorKey ? 'invoices.settings.hasKey' : 'invoices.settings.hasNoKey')}
        color={hasIntegratorKey ? 'success' : 'warning'}
      />
      <Text variant="metadata">{t('invoices.settings.integratorHint')}</Text>
      <Button
        variant={hasIntegratorKey ? 'secondary' : 'primary'}
        label={t(hasIntegratorKey ? 'invoices.settings.replaceKey' : 'invoices.settings.enterKey')}
        onPress={onEditKey}
        isWriteAction
      />
    </>
  );
}

export function InvoiceSettingsScreen(): ReactNode {
  const { business } = useShop();
  const settingsQuery = useInvoiceSettingsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [sheet, setSheet] = useState<'series' | 'key' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen title={t('invoices.settings.title')}>
      <ScreenContent>
        <Card>
          <CardHeader
            icon={Hash}
            title={t('invoices.settings.series')}
            action={{
              label: t('common.edit'),
              onPress: () => setSheet('series'),
              isWriteAction: true,
            }}
          />
          <ValueRow label={t('invoices.kinds.e_archive')} value={business.invoicePrefix} />
          <ValueRow label={t('invoices.kinds.e_invoice')} value={business.eInvoicePrefix} />
          <Text variant="metadata">{t('invoices.settings.seriesHint')}</Text>
        </Card>
        <Card>
          <CardHeader icon={KeyRound} title={t('invoices.settings.integrator')} />
          <QueryContent query={settingsQuery}>
            {(settings) => (
              <IntegratorStatus settings={settings} onEditKey={() => setSheet('key')} />
            )}
          </QueryContent>
        </Card>
      </ScreenContent>
      {sheet === 'series' && <SeriesFormSheet onClose={closeSheet} />}
      {sheet === 'key' && <IntegratorKeySheet onClose={closeSheet} />}
    </Screen>
  );
}
