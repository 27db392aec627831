import escapeXml from 'escape-html';
import { PRINT_COLORS, TONE_COLORS, type Tone } from '../colors';
import type { ZipEntry } from '../zip';

// The parts of a workbook (ECMA-376) that do not depend on its rows.

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
export const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
export const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';

const APPEARANCES = {
  plain: { text: PRINT_COLORS.text, tint: null },
  header: { text: PRINT_COLORS.text, tint: PRINT_COLORS.accent },
  ...TONE_COLORS,
};
export type Appearance = 'plain' | 'header' | Tone;
const APPEARANCE_NAMES = Object.keys(APPEARANCES);

/** With the `text` format, a value such as `=1+1` stays text even after the cell is edited. */
const NUMBER_FORMAT_IDS = { general: 0, text: 49, date: 164 };
type NumberFormat = keyof typeof NUMBER_FORMAT_IDS;
const NUMBER_FORMAT_NAMES = Object.keys(NUMBER_FORMAT_IDS);

/** Excel requires these two at the start of the list of fills. */
const RESERVED_FILLS = ['none', 'gray125'].map(
  (pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`,
);

/** The style sheet has one style for each pair of appearance and number format. */
export function getStyleIndex(appearance: Appearance, numberFormat: NumberFormat): number {
  return (
    APPEARANCE_NAMES.indexOf(appearance) * NUMBER_FORMAT_NAMES.length +
    NUMBER_FORMAT_NAMES.indexOf(numberFormat)
  );
}

function toArgb(color: string): string {
  return color.replace('#', 'FF');
}

function renderList(tag: string, items: readonly string[]): string {
  return `<${tag} count="${items.length}">${items.join('')}</${tag}>`;
}

function renderStyleSheet(): string {
  const fonts = Object.entries(APPEARANCES).map(
    ([name, { text }]) =>
      `<font>${name === 'header' ? '<b/>' : ''}<sz val="11"/><color rgb="${toArgb(text)}"/><name val="Calibri"/></font>`,
  );
  const fills = Object.values(APPEARANCES).map(({ tint }) =>
    tint
      ? `<fill><patternFill patternType="solid"><fgColor rgb="${toArgb(tint)}"/></patternFill></fill>`
      : '<fill><patternFill patternType="none"/></fill>',
  );
  const styles = APPEARANCE_NAMES.flatMap((name, index) =>
    Object.values(NUMBER_FORMAT_IDS).map(
      (formatId) =>
        `<xf numFmtId="${formatId}" fontId="${index}" fillId="${RESERVED_FILLS.length + index}" borderId="0" xfId="0"
          applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1">
          <alignment horizontal="left" vertical="center" wrapText="${Number(name === 'header')}"/>
        </xf>`,
    ),
  );
  return `<styleSheet xmlns="${MAIN_NAMESPACE}">
    ${renderList('numFmts', [`<numFmt numFmtId="${NUMBER_FORMAT_IDS.date}" formatCode="dd mmm yyyy"/>`])}
    ${renderList('fonts', fonts)}
    ${renderList('fills', [...RESERVED_FILLS, ...fills])}
    ${renderList('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>'])}
    ${renderList('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>'])}
    ${renderList('cellXfs', styles)}
    ${renderList('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>'])}
  </styleSheet>`;
}

function renderRelationships(targetsByType: Record<string, string>): string {
  const relationships = Object.entries(targetsByType).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

/** Returns every part of a workbook with one worksheet, except that worksheet. */
export function buildWorkbookParts(sheetName: string): ZipEntry[] {
  const xmlByPath = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
      <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
      <Override PartName="/${WORKSHEET_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
    </Types>`,
    '_rels/.rels': renderRelationships({ officeDocument: 'xl/workbook.xml' }),
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
      <bookViews><workbookView/></bookViews>
      <sheets><sheet name="${escapeXml(sheetName)}" sheetId="1" r:id="rId1"/></sheets>
    </workbook>`,
    'xl/_rels/workbook.xml.rels': renderRelationships({
      worksheet: 'worksheets/sheet1.xml',
      styles: 'styles.xml',
    }),
    'xl/styles.xml': renderStyleSheet(),
  };
  return Object.entries(xmlByPath).map(([path, xml]) => ({ path, content: XML_DECLARATION + xml }));
}
