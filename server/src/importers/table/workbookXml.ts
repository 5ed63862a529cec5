// What read-excel-file omits or misreads, taken from the workbook's own XML.
import path from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { assertSheetCellCount, assertWorkbookSize } from '../limits.js';

/** The XML files in an .xlsx archive, by path. */
type WorkbookFiles = Map<string, string>;

interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export interface SheetLayout {
  isHidden: boolean;
  mergedRanges: { first: CellPosition; last: CellPosition }[];
}

const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+\d+)"[^<>/]*>/g;
const ERROR_TYPE_PATTERN = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;
const UNCALCULATED_FORMULA_PATTERN =
  /<c (r="\w+")(?: s="\d+")?><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const ERA_FORMAT_PATTERN = /formatCode="(?:\[[^\]"]*\])*g{1,3}e[^"]*"/g;
const ISO_DATE_CELL_PATTERN = /(\bt="d"[^<>]*><v>[\d-]+T[\d:.]+)</g;

/** `B3` is column index 1 and row index 2. */
function parseCellAddress(address: string): CellPosition {
  const letters = address.replace(/\d/g, '');
  const columnNumber = [...letters].reduce(
    (total, letter) =>
      total * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
  const rowNumber = Number(address.slice(letters.length));
  return { rowIndex: rowNumber - 1, columnIndex: columnNumber - 1 };
}

function listTags(xml: string | undefined, tagName: string): string[] {
  return xml?.match(new RegExp(`<(?:\\w+:)?${tagName}\\s[^<]*>`, 'g')) ?? [];
}

function getAttribute(tag: string, name: string): string {
  return tag.match(new RegExp(`[\\s:]${name}="([^"]*)"`))?.[1] ?? '';
}

/** read-excel-file allocates every cell up to the last filled row and column. */
function countSheetCells(xml: string): number {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, address = ''] of xml.matchAll(FILLED_CELL_PATTERN)) {
    const { rowIndex, columnIndex } = parseCellAddress(address);
    rowCount = Math.max(rowCount, rowIndex + 1);
    columnCount = Math.max(columnCount, columnIndex + 1);
  }
  return rowCount * columnCount;
}

/** Throws a UsageError if the workbook exceeds a size limit. */
export function unzipWorkbook(content: Uint8Array): WorkbookFiles {
  let byteCount = 0;
  const entries = unzipSync(content, {
    // fflate never inflates an entry past its declared size.
    filter({ name, originalSize }) {
      byteCount += originalSize;
      assertWorkbookSize(byteCount);
      return name.endsWith('.xml') || name.endsWith('.rels');
    },
  });
  const files: WorkbookFiles = new Map(
    Object.entries(entries).map(([name, bytes]) => [name, strFromU8(bytes)]),
  );
  files.forEach(xml => assertSheetCellCount(countSheetCells(xml)));
  return files;
}

function normalizeXml(xml: string): string {
  return (
    xml
      // read-excel-file reads an error cell such as #N/A as blank.
      .replace(ERROR_TYPE_PATTERN, '$1"str"')
      // It reads a formula that was saved without its result as blank.
      .replace(UNCALCULATED_FORMULA_PATTERN, '<c $1 t="str"><v>#CALC!</v></c>')
      // It reads a date in a 和暦 format as a number.
      .replace(ERA_FORMAT_PATTERN, 'formatCode="yyyy/m/d"')
      // It reads a Strict Open XML date in local time, and other dates in UTC.
      .replace(ISO_DATE_CELL_PATTERN, '$1Z<')
  );
}

/** Returns an archive of `files` that read-excel-file reads correctly. */
export function zipNormalizedWorkbook(files: WorkbookFiles): Uint8Array {
  const entries = [...files].map(([name, xml]) => [
    name,
    strToU8(normalizeXml(xml)),
  ]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

/** Lists the layout of each sheet, in tab order. */
export function listSheetLayouts(files: WorkbookFiles): SheetLayout[] {
  const pathsByRelationshipId = new Map(
    listTags(files.get('xl/_rels/workbook.xml.rels'), 'Relationship').map(
      tag => [
        getAttribute(tag, 'Id'),
        path.posix.resolve('/xl', getAttribute(tag, 'Target')).slice(1),
      ],
    ),
  );
  return listTags(files.get('xl/workbook.xml'), 'sheet').map(sheetTag => {
    const sheetPath = pathsByRelationshipId.get(getAttribute(sheetTag, 'id'));
    const mergeTags = listTags(files.get(sheetPath ?? ''), 'mergeCell');
    return {
      isHidden: /hidden/i.test(getAttribute(sheetTag, 'state')),
      mergedRanges: mergeTags.map(tag => {
        const [first = '', last = first] = getAttribute(tag, 'ref').split(':');
        return { first: parseCellAddress(first), last: parseCellAddress(last) };
      }),
    };
  });
}
