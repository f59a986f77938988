/** The parts of an XLSX file (ECMA-376, SpreadsheetML) that the app's tables need. */
import { toMarkup, toStorableText } from '@tezgah/domain';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const XLSX_MIME_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

/** A cell refers to its style by its index in this table. */
const XML_BY_STYLE = {
  general: '<xf/>',
  // Format 49 is `@`, which keeps `=1+1` and `0532…` text even after the user edits the cell.
  text: '<xf numFmtId="49" applyNumberFormat="1"/>',
  // Format 4 is `#,##0.00`.
  money: '<xf numFmtId="4" applyNumberFormat="1"/>',
  day: '<xf numFmtId="164" applyNumberFormat="1"/>',
  instant: '<xf numFmtId="165" applyNumberFormat="1"/>',
  leftHeader: '<xf fontId="1" applyFont="1"/>',
  rightHeader:
    '<xf fontId="1" applyFont="1" applyAlignment="1"><alignment horizontal="right"/></xf>',
};
const STYLE_NAMES = Object.keys(XML_BY_STYLE);

const STYLES_XML = `${XML_DECLARATION}
<styleSheet xmlns="${MAIN_NAMESPACE}">
  <numFmts count="2">
    <numFmt numFmtId="164" formatCode="dd.mm.yyyy"/>
    <numFmt numFmtId="165" formatCode="dd.mm.yyyy hh:mm"/>
  </numFmts>
  <fonts count="2">
    <font><sz val="11"/><name val="Calibri"/></font>
    <font><b/><sz val="11"/><name val="Calibri"/></font>
  </fonts>
  <fills count="2">
    <fill><patternFill patternType="none"/></fill>
    <fill><patternFill patternType="gray125"/></fill>
  </fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf/></cellStyleXfs>
  <cellXfs count="${STYLE_NAMES.length}">${Object.values(XML_BY_STYLE).join('')}</cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** Null is an empty cell. */
export type Cell = { value: string | number; style: keyof typeof XML_BY_STYLE } | null;

export interface SheetSummary {
  /** Counts from 1, in the workbook's order. */
  sheetId: number;
  name: string;
  columnCount: number;
  /** Includes the header. */
  rowCount: number;
}

/** Returns `A` for 0 and `AA` for 26. */
function getColumnName(index: number): string {
  const { length } = COLUMN_LETTERS;
  const prefix = index < length ? '' : getColumnName(Math.floor(index / length) - 1);
  return prefix + COLUMN_LETTERS.charAt(index % length);
}

/** A reader decodes `_x000D_` as a character, so the underscore of such text is escaped too. */
function escapeText(text: string): string {
  return toMarkup(toStorableText(text)).replace(/_(?=x[\da-fA-F]{4}_)/g, '_x005F_');
}

function toCellXml(cell: Cell, reference: string): string {
  if (!cell) return '';
  const attributes = `r="${reference}" s="${STYLE_NAMES.indexOf(cell.style)}"`;
  if (typeof cell.value === 'number') return `<c ${attributes}><v>${cell.value}</v></c>`;
  const text = escapeText(cell.value);
  const space = text === text.trim() ? '' : ' xml:space="preserve"';
  return `<c ${attributes} t="inlineStr"><is><t${space}>${text}</t></is></c>`;
}

export function toRowXml(cells: Cell[], rowNumber: number): string {
  const cellXmls = cells.map((cell, index) => toCellXml(cell, getColumnName(index) + rowNumber));
  return `<row r="${rowNumber}">${cellXmls.join('')}</row>`;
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
  const lastCell = getColumnName(columnCount - 1) + rowCount;
  return `</sheetData><autoFilter ref="A1:${lastCell}"/></worksheet>`;
}

/** Excel stores the range of a sheet's filter a second time, as a hidden name. */
function toFilterNameXml({ name, columnCount, rowCount }: SheetSummary, index: number): string {
  const range = `'${name.replace(/'/g, "''")}'!$A$1:$${getColumnName(columnCount - 1)}$${rowCount}`;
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
    'xl/styles.xml': STYLES_XML,
  };
}
