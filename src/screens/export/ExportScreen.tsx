import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Package from 'lucide-react-native/icons/package';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Button, Card, CardHeader, DividedList, Text } from '../../components/common';
import { Banner, QueryContent } from '../../components/feedback';
import { Screen, ScreenContent, ScreenFooter } from '../../components/layout';
import { ListRow } from '../../components/list';
import { t } from '../../i18n';
import { formatCount } from '../../i18n/format';
import { usePlatform } from '../../platform/adapters';
import { createExportFile } from '../../spreadsheets/export/writeExport';
import { useExportRecordCountsQuery } from '../../store/endpoints/export.endpoints';
import { useServices } from '../../store/hooks';
import { requireWorkspace } from '../../store/services';
import { useShop } from '../../store/shopContext';
import { ExportProgress } from './components/ExportProgress';
import { useExport } from './useExport';

const MAIN_TABLES = [
  { name: 'customers', icon: Users, tone: 'info' },
  { name: 'stockItems', icon: Package, tone: 'warning' },
  { name: 'workOrders', icon: Wrench, tone: 'purple' },
  { name: 'sales', icon: ShoppingBag, tone: 'accent' },
  { name: 'cashMoves', icon: Wallet, tone: 'success' },
  { name: 'invoices', icon: FileText, tone: 'info' },
] as const;

export function ExportScreen(): ReactNode {
  const services = useServices();
  const { files } = usePlatform();
  const { today } = useShop();
  const countsQuery = useExportRecordCountsQuery(MAIN_TABLES.map(({ name }) => name));
  const { shareExport, isExporting, progress } = useExport((options) =>
    files.shareStreamedFile(createExportFile(requireWorkspace(services).database, today, options)),
  );

  return (
    <Screen title={t('spreadsheets.export.title')}>
      <ScreenContent>
        <Card gap="sm">
          <CardHeader icon={FileSpreadsheet} title={t('spreadsheets.export.heading')} />
          <Text color="textSecondary">{t('spreadsheets.export.description')}</Text>
          {isExporting && <ExportProgress progress={progress} />}
        </Card>
        <Banner tone="neutral" icon={ShieldAlert} message={t('spreadsheets.export.privacy')} />
        <QueryContent query={countsQuery}>
          {(counts) => (
            <Card isFlush>
              <DividedList>
                {MAIN_TABLES.map(({ name, icon, tone }) => (
                  <ListRow
                    key={name}
                    icon={icon}
                    tone={tone}
                    title={t(`spreadsheets.sheets.${name}`)}
                    value={formatCount(counts[name] ?? 0)}
                  />
                ))}
              </DividedList>
            </Card>
          )}
        </QueryContent>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t(isExporting ? 'spreadsheets.export.preparing' : 'spreadsheets.export.action')}
          icon={Share2}
          isLoading={isExporting}
          isFlexible
          onPress={shareExport}
        />
      </ScreenFooter>
    </Screen>
  );
}
