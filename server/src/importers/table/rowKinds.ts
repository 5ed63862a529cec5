import { normalizeText, toComparisonKey } from '../../domain/text.js';

/** `※`, `*1`, `注2)`, `(注)`, `出典:` and the like, after `normalizeText`. */
const FOOTNOTE_MARKER_PATTERN =
  /^(?:[※*†]\d*|[(【]?(?:注記?|備考|出典|出所|資料)\d*(?:[)】:.\s]|$))/;

/** `合計 12件`, `計 3 120` or `以上`, after `toComparisonKey`. */
const TOTAL_ROW_PATTERN =
  /^(?:[合総小]?計|総数|件数|全|以上)(?:[\d,.:()件人名組園-]|[か箇カヶ]所|施設)*$/;

export function listFilledCells(cells: string[]): string[] {
  return cells.filter(cell => cell.trim());
}

/** A footnote's text is in its marker's cell, or in the only other cell. */
function isFootnote([firstCell = '', ...otherCells]: string[]): boolean {
  const text = normalizeText(firstCell);
  const marker = FOOTNOTE_MARKER_PATTERN.exec(text)?.[0];
  const maxOtherCellCount = marker === text ? 1 : 0;
  return marker !== undefined && otherCells.length <= maxOtherCellCount;
}

export function isFootnoteOrTotal(cells: string[]): boolean {
  return (
    isFootnote(listFilledCells(cells)) ||
    TOTAL_ROW_PATTERN.test(toComparisonKey(cells.join('')))
  );
}
