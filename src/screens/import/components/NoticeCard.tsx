import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share2 from 'lucide-react-native/icons/share-2';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { Button, Card, CardHeader, Column, DividedList, Text } from '../../../components/common';
import { useAction } from '../../../components/feedback';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import { usePlatform } from '../../../platform/adapters';
import { writeNoticeList } from '../../../spreadsheets/import/importWorkbooks';
import { formatNoticeLocation } from '../../../spreadsheets/import/notices';
import type { RowNotice } from '../../../spreadsheets/import/rowReader';

const VISIBLE_NOTICE_COUNT = 5;

interface NoticeCardProps {
  kind: 'problems' | 'skippedRows';
  notices: RowNotice[];
}

/** Lists the first rows that are not imported, and offers a longer list as a workbook. */
export function NoticeCard({ kind, notices }: NoticeCardProps): ReactNode {
  const { files } = usePlatform();
  const title = t(`spreadsheets.import.${kind}.title`);
  const [shareList, isSharing] = useAction(async () =>
    files.shareFile(await writeNoticeList(title, notices)),
  );
  if (notices.length === 0) return null;

  const isProblemList = kind === 'problems';
  return (
    <Card gap="xs" tone={isProblemList ? 'danger' : undefined}>
      <CardHeader icon={isProblemList ? CircleAlert : SkipForward} title={title} />
      {isProblemList && <Text color="textSecondary">{t('spreadsheets.import.problems.hint')}</Text>}
      <Column>
        <DividedList>
          {notices.slice(0, VISIBLE_NOTICE_COUNT).map((notice, index) => (
            <ListRow key={index} title={formatNoticeLocation(notice)} subtitle={notice.message} />
          ))}
        </DividedList>
      </Column>
      {notices.length > VISIBLE_NOTICE_COUNT && (
        <Button
          label={t('spreadsheets.import.shareNotices', { noticeCount: notices.length })}
          icon={Share2}
          variant="secondary"
          size="compact"
          isLoading={isSharing}
          onPress={shareList}
        />
      )}
    </Card>
  );
}
