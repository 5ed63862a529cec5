import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { hasEntryContent, MAX_ENTRY_TEXT_LENGTH } from '../../../domain/diary';
import { countCharacters } from '../../../domain/text';
import type { CalendarDate } from '../../../types/common';
import {
  DIARY_ENTRY_TYPES,
  type Child,
  type DiaryEntry,
} from '../../../types/records';
import {
  buildMeasurementSchema,
  buildTextSchema,
} from '../../shared/fieldSchemas';
import { useRecordDateSchema } from '../../shared/RecordDateField';

type EntryFields = Omit<DiaryEntry, 'id' | 'childId' | 'updatedAt'>;

type EntryFormValues = Omit<EntryFields, 'heightCm' | 'weightKg'> & {
  heightCm: string;
  weightKg: string;
};

export type EntryControl = Control<EntryFormValues, unknown, EntryFields>;

export function useEntrySchema(
  child: Child,
  savedDate: CalendarDate | undefined,
): z.ZodType<EntryFields, EntryFormValues> {
  const { t } = useTranslation();
  const dateSchema = useRecordDateSchema(child, savedDate);

  function getTextError(text: string): string | undefined {
    return countCharacters(text) > MAX_ENTRY_TEXT_LENGTH
      ? t('diary.errors.textTooLong', { maxLength: MAX_ENTRY_TEXT_LENGTH })
      : undefined;
  }

  return z
    .object({
      type: z.enum(DIARY_ENTRY_TYPES),
      date: dateSchema,
      text: buildTextSchema(getTextError),
      photoUris: z.array(z.string()),
      heightCm: buildMeasurementSchema(t, 'childHeightCm'),
      weightKg: buildMeasurementSchema(t, 'childWeightKg'),
    })
    .refine(hasEntryContent, {
      path: ['text'],
      error: t('diary.errors.emptyEntry'),
    });
}
