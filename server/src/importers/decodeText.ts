import Encoding from 'encoding-japanese';

import { CONTROL_CHARACTER_PATTERN } from '../domain/text.js';
import { UsageError } from '../errors.js';
import { quoteValue } from './candidate.js';

const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];

function countLines(text: string): number {
  return text.split('\n').length;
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
