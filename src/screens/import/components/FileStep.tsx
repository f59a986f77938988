import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Badge, Button, Card, CardHeader, Row, Text } from '../../../components/common';
import { Banner, useAction } from '../../../components/feedback';
import { Field, TileSelector } from '../../../components/forms';
import { ScreenContent, ScreenFooter } from '../../../components/layout';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import { usePlatform } from '../../../platform/adapters';
import {
  listFields,
  type ImportField,
  type ImportKind,
} from '../../../spreadsheets/import/headers';
import { writeTemplate } from '../../../spreadsheets/import/importWorkbooks';
import { REQUIRED_FIELDS } from '../../../spreadsheets/import/mapping';
import type { Tone } from '../../../theme';

function FieldBadges({ fields, tone }: { fields: ImportField[]; tone: Tone }): ReactNode {
  return (
    <Row gap="xs" isWrapping>
      {fields.map((field) => (
        <Badge key={field} label={t(`spreadsheets.fields.${field}`)} tone={tone} />
      ))}
    </Row>
  );
}

interface FileStepProps {
  kind: ImportKind;
  fileError: string | null;
  isReading: boolean;
  onChangeKind: (kind: ImportKind) => void;
  onPickFile: () => void;
}

export function FileStep({
  kind,
  fileError,
  isReading,
  onChangeKind,
  onPickFile,
}: FileStepProps): ReactNode {
  const { files } = usePlatform();
  const [shareTemplate] = useAction(async () => files.shareFile(await writeTemplate(kind)));
  const optionalFields = listFields(kind).filter((field) => !REQUIRED_FIELDS[kind].includes(field));

  return (
    <>
      <ScreenContent>
        {fileError && <Banner tone="danger" icon={CircleAlert} message={fileError} />}
        <TileSelector
          options={[
            { value: 'customers', label: t('spreadsheets.sheets.customers'), icon: Users },
            { value: 'stock', label: t('spreadsheets.sheets.stockItems'), icon: Package },
          ]}
          value={kind}
          onChange={onChangeKind}
        />
        <Card>
          <CardHeader icon={FileSpreadsheet} title={t('spreadsheets.import.heading')} />
          <Text color="textSecondary">{t(`spreadsheets.import.kinds.${kind}.description`)}</Text>
          <Field label={t('spreadsheets.import.requiredColumns')}>
            <FieldBadges fields={REQUIRED_FIELDS[kind]} tone="accent" />
          </Field>
          <Field label={t('common.optional')}>
            <FieldBadges fields={optionalFields} tone="neutral" />
          </Field>
        </Card>
        <Card isFlush>
          <ListRow
            icon={Download}
            tone="success"
            title={t('spreadsheets.import.template')}
            subtitle={t('spreadsheets.import.templateHint')}
            onPress={shareTemplate}
          />
        </Card>
        <Text variant="metadata" align="center">
          {t('spreadsheets.import.previewHint')}
        </Text>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('spreadsheets.import.pickFile')}
          icon={FolderOpen}
          isLoading={isReading}
          isWriteAction
          isFlexible
          onPress={onPickFile}
        />
      </ScreenFooter>
    </>
  );
}
