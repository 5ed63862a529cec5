import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { hasEntryContent, MAX_ENTRY_TEXT_LENGTH } from '../../../domain/diary';
import type { CalendarDate } from '../../../types/common';
import {
  DIARY_ENTRY_TYPES,
  type Child,
  type DiaryEntry,
} from '../../../types/records';
import {
  buildMaxLengthSchema,
  buildMeasurementSchema,
} from '../../common/fieldSchemas';
import { useRecordDateSchema } from '../../common/RecordDateField';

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

  return z
    .object({
      type: z.enum(DIARY_ENTRY_TYPES),
      date: dateSchema,
      text: buildMaxLengthSchema(t, MAX_ENTRY_TEXT_LENGTH),
      photoUris: z.array(z.string()),
      heightCm: buildMeasurementSchema(t, 'childHeightCm'),
      weightKg: buildMeasurementSchema(t, 'childWeightKg'),
    })
    .refine(hasEntryContent, {
      path: ['text'],
      error: t('diary.errors.emptyEntry'),
    });
}
