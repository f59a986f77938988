/** The parts of an XLSX file (ECMA-376, SpreadsheetML) that the app's tables need. */
import { toMarkup, toStorableText } from '@tezgah/domain';
import { toColumnLetter } from '../columnLetters';
import { STYLE_ATTRIBUTES, STYLES_XML, type CellStyle } from './cellStyles';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const XLSX_MIME_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

/** Most text matches, and then needs neither escapes nor `xml:space`. */
const PLAIN_TEXT = /^[a-zA-Z\d\u00c0-\u017f#+.-]+( [a-zA-Z\d\u00c0-\u017f#+.-]+)*$/;

/** Null is an empty cell. */
export type Cell = { value: string | number; style: CellStyle } | null;

export interface SheetSummary {
  /** Counts from 1, in the workbook's order. */
  sheetId: number;
  name: string;
  columnCount: number;
  /** Includes the header. */
  rowCount: number;
}

/** A reader decodes `_x000D_` as a character, so the underscore of such text is escaped too. */
function escapeText(text: string): string {
  return toMarkup(toStorableText(text)).replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_');
}

function toTextXml(text: string): string {
  if (PLAIN_TEXT.test(text)) return `<t>${text}</t>`;
  const escapedText = escapeText(text);
  const space = escapedText === escapedText.trim() ? '' : ' xml:space="preserve"';
  return `<t${space}>${escapedText}</t>`;
}

function toCellXml(cell: Cell, address: string): string {
  if (!cell) return '';
  const { value, style } = cell;
  return typeof value === 'number'
    ? `<c r="${address}"${STYLE_ATTRIBUTES[style]}><v>${value}</v></c>`
    : `<c r="${address}"${STYLE_ATTRIBUTES[style]} t="inlineStr"><is>${toTextXml(value)}</is></c>`;
}

/** Every row has the same number of cells. `firstRowNumber` counts from 1. */
export function toRowsXml(rows: Cell[][], firstRowNumber: number): string {
  const columnLetters = (rows[0] ?? []).map((_cell, index) => toColumnLetter(index));
  const rowXmls = rows.map((cells, rowIndex) => {
    const rowNumber = String(firstRowNumber + rowIndex);
    const cellXmls = cells.map((cell, index) => toCellXml(cell, columnLetters[index] + rowNumber));
    return `<row r="${rowNumber}">${cellXmls.join('')}</row>`;
  });
  return rowXmls.join('');
}

export function getSheetPath(sheetId: number): string {
  return `worksheets/sheet${sheetId}.xml`;
}

/** Returns what precedes a sheet's rows. It freezes the header. */
export function createSheetStart(columnWidths: number[]): string {
  const columns = columnWidths.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return `${XML_DECLARATION}
    <worksheet xmlns="${MAIN_NAMESPACE}">
      <sheetViews>
        <sheetView workbookViewId="0">
          <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
        </sheetView>
      </sheetViews>
      <cols>${columns.join('')}</cols>
      <sheetData>`;
}

/** Returns what follows a sheet's rows. It gives the header its filter buttons. */
export function createSheetEnd({ columnCount, rowCount }: SheetSummary): string {
  const lastCell = toColumnLetter(columnCount - 1) + rowCount;
  return `</sheetData><autoFilter ref="A1:${lastCell}"/></worksheet>`;
}

/** Excel stores the range of a sheet's filter a second time, as a hidden name. */
function toFilterNameXml({ name, columnCount, rowCount }: SheetSummary, index: number): string {
  const range = `'${name.replace(/'/g, "''")}'!$A$1:$${toColumnLetter(columnCount - 1)}$${rowCount}`;
  const attributes = `name="_xlnm._FilterDatabase" localSheetId="${index}" hidden="1"`;
  return `<definedName ${attributes}>${escapeText(range)}</definedName>`;
}

function toWorkbookXml(sheets: SheetSummary[]): string {
  const sheetXmls = sheets.map(
    ({ name, sheetId }) =>
      `<sheet name="${escapeText(name)}" sheetId="${sheetId}" r:id="rId${sheetId}"/>`,
  );
  return `${XML_DECLARATION}
    <workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
      <bookViews><workbookView/></bookViews>
      <sheets>${sheetXmls.join('')}</sheets>
      <definedNames>${sheets.map(toFilterNameXml).join('')}</definedNames>
    </workbook>`;
}

function toRelationshipsXml(parts: { type: string; path: string }[]): string {
  const relationships = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `${XML_DECLARATION}
    <Relationships xmlns="${SCHEMAS}/package/2006/relationships">
      ${relationships.join('')}
    </Relationships>`;
}

/** Returns the XML of every file of the archive other than the sheets, by path. */
export function createWorkbookFiles(sheets: SheetSummary[]): Record<string, string> {
  const parts = [
    ...sheets.map(({ sheetId }) => ({ type: 'worksheet', path: getSheetPath(sheetId) })),
    { type: 'styles', path: 'styles.xml' },
  ];
  const contentTypes = [...parts, { type: 'sheet.main', path: 'workbook.xml' }].map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return {
    '[Content_Types].xml': `${XML_DECLARATION}
      <Types xmlns="${SCHEMAS}/package/2006/content-types">
        <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
        <Default Extension="xml" ContentType="application/xml"/>
        ${contentTypes.join('')}
      </Types>`,
    '_rels/.rels': toRelationshipsXml([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/_rels/workbook.xml.rels': toRelationshipsXml(parts),
    'xl/workbook.xml': toWorkbookXml(sheets),
    'xl/styles.xml': `${XML_DECLARATION}<styleSheet xmlns="${MAIN_NAMESPACE}">${STYLES_XML}</styleSheet>`,
  };
}
