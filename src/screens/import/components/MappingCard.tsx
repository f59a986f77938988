import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactNode } from 'react';
import {
  Badge,
  Card,
  CardHeader,
  Column,
  DividedList,
  Icon,
  Row,
  Text,
} from '../../../components/common';
import { SelectInput } from '../../../components/forms';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import { listFields, type ImportField } from '../../../spreadsheets/import/headers';
import {
  assignField,
  detectMapping,
  type MappedColumn,
  type Mapping,
} from '../../../spreadsheets/import/mapping';
import type { ImportSource } from '../useImportPreview';
import { ChoiceSheet } from './ChoiceSheet';

const MAX_SAMPLE_LENGTH = 60;

function formatField(field: ImportField | null): string {
  return t(field ? `spreadsheets.fields.${field}` : 'spreadsheets.import.mapping.ignored');
}

interface MappingCardProps {
  source: ImportSource;
  isDisabled: boolean;
  onChange: (mapping: Mapping) => void;
}

/** Lets the user choose the worksheet, and correct the field that each column holds. */
export function MappingCard({
  source: { tables, mapping },
  isDisabled,
  onChange,
}: MappingCardProps): ReactNode {
  const [editedColumn, setEditedColumn] = useState<MappedColumn | null>(null);
  const [isChoosingTable, setIsChoosingTable] = useState(false);
  const { kind, tableName, headerRowNumber: rowNumber } = mapping;
  const usedColumns = mapping.columns.filter(({ field, sample }) => field || sample);

  return (
    <Card gap="xs">
      <CardHeader icon={Columns3} title={t('spreadsheets.import.mapping.title')} />
      <Text color="textSecondary">
        {rowNumber === 0
          ? t('spreadsheets.import.mapping.noHeader')
          : t('spreadsheets.import.mapping.hint', { rowNumber })}
      </Text>
      {tables.length > 1 && (
        <SelectInput
          label={t('spreadsheets.import.mapping.sheet')}
          placeholder={t('spreadsheets.import.mapping.sheet')}
          value={tableName}
          isDisabled={isDisabled}
          onPress={() => setIsChoosingTable(true)}
        />
      )}
      <Column>
        <DividedList>
          {usedColumns.map((column) => (
            <ListRow
              key={column.index}
              title={column.title}
              subtitle={column.sample.slice(0, MAX_SAMPLE_LENGTH)}
              trailing={
                <Row gap="xs">
                  <Badge
                    label={formatField(column.field)}
                    tone={column.field ? 'success' : 'neutral'}
                  />
                  <Icon icon={ChevronDown} size="sm" color="textMuted" />
                </Row>
              }
              isDisabled={isDisabled}
              onPress={() => setEditedColumn(column)}
            />
          ))}
        </DividedList>
      </Column>
      {isChoosingTable && (
        <ChoiceSheet
          title={t('spreadsheets.import.mapping.sheet')}
          choices={tables.map((table) => ({
            label: table.name,
            isSelected: table.name === tableName,
            onChoose: () => onChange(detectMapping(kind, table)),
          }))}
          onClose={() => setIsChoosingTable(false)}
        />
      )}
      {editedColumn && (
        <ChoiceSheet
          title={t('spreadsheets.import.mapping.question')}
          subtitle={editedColumn.title}
          choices={[...listFields(kind), null].map((field) => ({
            label: formatField(field),
            isSelected: field === editedColumn.field,
            onChoose: () => onChange(assignField(mapping, editedColumn.index, field)),
          }))}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Card>
  );
}
