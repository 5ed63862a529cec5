import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { parseDateText } from '../domain/dateText.js';
import type { HeaderOption } from '../importers/table/tableHeader.js';

const SOURCE_PATTERN = /^[\p{L}\p{N}][^\p{C}]{0,99}$/u;
const HEADER_OPTION_PATTERN = /^([^=＝]+)[=＝](.*)$/s;

export function parseSourceArgument(text: string): string {
  if (!SOURCE_PATTERN.test(text)) {
    throw new InvalidArgumentError(
      'Expected up to 100 characters, starting with a letter or a digit.',
    );
  }
  return text.trim();
}

export function parseDateArgument(text: string): string {
  const date = parseDateText(text);
  if (!date) {
    throw new InvalidArgumentError(
      'Expected an existing date such as 2027-04-02.',
    );
  }
  return date;
}

export function parsePositiveInteger(text: string): number {
  const { data } = z.int32().positive().safeParse(Number(text));
  if (!data) {
    throw new InvalidArgumentError('Expected a positive integer.');
  }
  return data;
}

/** Appends one occurrence of a repeatable `<header>=<value>` option. */
export function collectHeaderOption(
  text: string,
  previousOptions: HeaderOption[] = [],
): HeaderOption[] {
  const [, header, value = ''] = HEADER_OPTION_PATTERN.exec(text) ?? [];
  if (!header) {
    throw new InvalidArgumentError('Expected a header, "=" and a value.');
  }
  return [...previousOptions, { header, value: value.trim() }];
}
