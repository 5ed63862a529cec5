import Encoding from 'encoding-japanese';

import { CONTROL_CHARACTER_PATTERN } from '../domain/text.js';
import { UsageError } from '../errors.js';
import { quoteValue } from './candidate.js';

const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];

function countQuestionMarks(text: string): number {
  return text.split('?').length - 1;
}

function countLines(text: string): number {
  return text.split('\n').length;
}

/** The decoder writes "?" for a character that Unicode lacks. */
function assertNoLostCharacter(content: Buffer, text: string): void {
  const byteLines = content.toString('latin1').split('\n');
  const index = text
    .split('\n')
    .findIndex(
      (line, lineIndex) =>
        countQuestionMarks(line) >
        countQuestionMarks(byteLines[lineIndex] ?? ''),
    );
  // UTF-16 loses nothing, and its lines do not end at every 0x0A byte.
  if (index >= 0 && !content.includes(0)) {
    throw new UsageError(
      `line ${index + 1} has a character that Unicode lacks, such as a user-defined one (外字); replace it`,
    );
  }
}

/** Throws a UsageError for a control character, which can garble the result. */
export function decodeText(content: Buffer): string {
  const text = Encoding.convert(content, {
    from: 'AUTO',
    to: 'UNICODE',
    type: 'string',
  });
  const match = CONTROL_CHARACTER_PATTERN.exec(text);
  if (match) {
    const lineNumber = countLines(text.slice(0, match.index));
    throw new UsageError(
      `line ${lineNumber} has ${quoteValue(match[0])}; expected text without control or garbled characters, or an .xlsx file`,
    );
  }
  assertNoLostCharacter(content, text);
  return text;
}

/** Only UTF-16 has NUL bytes, so one in another encoding garbles the whole text. */
export function assertNoNulByte(content: Buffer): void {
  const index = content.indexOf(0);
  if (
    index >= 0 &&
    !UTF16_BYTE_ORDER_MARKS.includes(content.toString('hex', 0, 2))
  ) {
    const lineNumber = countLines(content.toString('latin1', 0, index));
    throw new UsageError(
      `line ${lineNumber} has a NUL byte; remove it, or if the file is UTF-16, save it with a byte order mark`,
    );
  }
}
