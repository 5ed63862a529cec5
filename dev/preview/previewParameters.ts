import * as z from 'zod';

import { PERMISSION_NAMES } from '../../src/ports/permissions';
import { LANGUAGES } from '../../src/types/common';
import { SCENARIOS } from '../sampleContent/families/buildScenarioRecords';

const previewParametersSchema = z.object({
  scenario: z.enum(SCENARIOS).optional(),
  network: z.enum(['online', 'offline']).optional(),
  deny: z
    .string()
    .transform(names => names.split(',').filter(name => name !== ''))
    .pipe(z.array(z.enum(PERMISSION_NAMES)))
    .optional(),
  language: z.enum(LANGUAGES).optional(),
  fontScale: z.coerce.number<string>().min(1).optional(),
  fail: z
    .enum([
      'recordReads',
      'recordWrites',
      'preferenceReads',
      'extraction',
      'stalledArchiver',
      'stalledRecordWrites',
      'cancelledShare',
      'damagedRecords',
      'damagedCache',
    ])
    .optional(),
  /** `none` is an Android build without a Maps key. */
  map: z.literal('none').optional(),
});

export type PreviewQuery = z.input<typeof previewParametersSchema>;
export type PreviewParameters = z.output<typeof previewParametersSchema>;

export function parsePreviewParameters(queryString: string): PreviewParameters {
  const result = previewParametersSchema.safeParse(
    Object.fromEntries(new URLSearchParams(queryString)),
  );
  if (!result.success) {
    throw new Error(
      `invalid preview parameter: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
