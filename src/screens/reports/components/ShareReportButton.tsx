import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/common';
import { useAction } from '../../../components/feedback';
import { MenuSheet } from '../../../components/layout';
import type { Report } from '../../../database/queries/report.queries';
import { createReportDocument } from '../../../documents/reportDocument';
import { t } from '../../../i18n';
import { formatDayRange } from '../../../i18n/format';
import { usePlatform } from '../../../platform/adapters';
import { writeReportWorkbook } from '../../../spreadsheets/reportWorkbook';
import { useShop } from '../../../store/shopContext';

export function ShareReportButton({ report }: { report: Report }): ReactNode {
  const shop = useShop();
  const { files, printer } = usePlatform();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [sharePdf, isSharingPdf] = useAction(() =>
    printer.sharePdf(createReportDocument(report, shop)),
  );
  const [shareWorkbook, isSharingWorkbook] = useAction(async () =>
    files.shareFile(await writeReportWorkbook(report)),
  );
  return (
    <>
      <IconButton
        icon={Share2}
        label={t('reports.share.title')}
        isDisabled={isSharingPdf || isSharingWorkbook}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MenuSheet
          title={t('reports.share.title')}
          subtitle={formatDayRange(report.range)}
          onClose={() => setIsSheetOpen(false)}
          items={[
            {
              icon: FileText,
              title: t('reports.share.pdf.title'),
              subtitle: t('reports.share.pdf.hint'),
              onPress: sharePdf,
            },
            {
              icon: FileSpreadsheet,
              tone: 'success',
              title: t('reports.share.xlsx.title'),
              subtitle: t('reports.share.xlsx.hint'),
              onPress: shareWorkbook,
            },
          ]}
        />
      )}
    </>
  );
}
