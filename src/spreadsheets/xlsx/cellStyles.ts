const NUMBER_FORMAT_IDS = { general: 0, twoDecimals: 4, text: 49, day: 164, instant: 165 };
const FONT_IDS = { regular: 0, bold: 1 };

function toFormatXml(numberFormatId: number, fontId: number, alignment = 'general'): string {
  return `<xf numFmtId="${numberFormatId}" fontId="${fontId}" fillId="0" borderId="0" xfId="0"
    applyNumberFormat="1" applyFont="1" applyAlignment="1"><alignment horizontal="${alignment}"/></xf>`;
}

/** A cell refers to its style by its index in this table. */
const XML_BY_STYLE = {
  general: toFormatXml(NUMBER_FORMAT_IDS.general, FONT_IDS.regular),
  // The text format keeps `=1+1` and `0532…` text even after the user edits the cell.
  text: toFormatXml(NUMBER_FORMAT_IDS.text, FONT_IDS.regular),
  money: toFormatXml(NUMBER_FORMAT_IDS.twoDecimals, FONT_IDS.regular),
  day: toFormatXml(NUMBER_FORMAT_IDS.day, FONT_IDS.regular),
  instant: toFormatXml(NUMBER_FORMAT_IDS.instant, FONT_IDS.regular),
  leftHeader: toFormatXml(NUMBER_FORMAT_IDS.general, FONT_IDS.bold),
  rightHeader: toFormatXml(NUMBER_FORMAT_IDS.general, FONT_IDS.bold, 'right'),
};

export type CellStyle = keyof typeof XML_BY_STYLE;

const STYLE_NAMES = Object.keys(XML_BY_STYLE);

/** The attribute that gives a cell each style. The first style is the default. */
export const STYLE_ATTRIBUTES = Object.fromEntries(
  STYLE_NAMES.map((name, index) => [name, index === 0 ? '' : ` s="${index}"`]),
);

/** The content of the style sheet. An unescaped `.` in a format is the locale's decimal separator. */
export const STYLES_XML = `
  <numFmts count="2">
    <numFmt numFmtId="${NUMBER_FORMAT_IDS.day}" formatCode="dd\\.mm\\.yyyy"/>
    <numFmt numFmtId="${NUMBER_FORMAT_IDS.instant}" formatCode="dd\\.mm\\.yyyy\\ hh:mm"/>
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
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
  <cellXfs count="${STYLE_NAMES.length}">${Object.values(XML_BY_STYLE).join('')}</cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>`;
