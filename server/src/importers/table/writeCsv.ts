import { stringify } from 'csv-stringify/sync';

import type { ContentItem } from '../../schemas/publication.js';
import type { Fields } from '../candidate.js';
import { TRANSLATION_SUFFIX, type CellContext } from './columns.js';
import type { TableFormat } from './tableFormat.js';

function getTranslationFields(item: ContentItem): Fields {
  const translation = 'translations' in item ? item.translations?.en : {};
  return Object.fromEntries(
    Object.entries(translation ?? {}).map(([field, text]) => [
      field + TRANSLATION_SUFFIX,
      text,
    ]),
  );
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function writeCsv(
  format: TableFormat,
  items: ContentItem[],
  context: CellContext,
): string {
  const columns = Object.entries(format.columns).flatMap(([field, { type }]) =>
    type ? [{ field, type }] : [],
  );
  const rows = items.flatMap(item =>
    (format.splitItem?.(item) ?? [item]).map(rowFields => {
      const fields: Fields = { ...rowFields, ...getTranslationFields(item) };
      return columns.map(({ field, type }) =>
        fields[field] === undefined ? '' : type.format(fields[field], context),
      );
    }),
  );
  return stringify([columns.map(({ field }) => field), ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\n\t;]/,
  });
}
