import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import type { DateRange } from '../../../domain/calendarDate';
import { hasEntryContent, MAX_ENTRY_TEXT_LENGTH } from '../../../domain/diary';
import { countCharacters } from '../../../domain/text';
import { useFormatters } from '../../../i18n/LocaleProvider';
import type { CalendarDate } from '../../../types/common';
import { DIARY_ENTRY_TYPES, type DiaryEntry } from '../../../types/records';
import {
  buildMeasurementSchema,
  buildTextSchema,
} from '../../shared/fieldSchemas';

type EntryFields = Omit<DiaryEntry, 'id' | 'childId' | 'updatedAt'>;

type EntryFormValues = Omit<EntryFields, 'heightCm' | 'weightKg'> & {
  heightCm: string;
  weightKg: string;
};

export type EntryControl = Control<EntryFormValues, unknown, EntryFields>;

/** `dateRange` applies only to a date that differs from `savedDate`. */
export function useEntrySchema(
  dateRange: DateRange,
  savedDate: CalendarDate | undefined,
): z.ZodType<EntryFields, EntryFormValues> {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function getDateError(date: CalendarDate): string | undefined {
    if (date === savedDate) {
      return undefined;
    }
    if (date < dateRange.from) {
      return t('diary.errors.dateBeforeBirth', {
        date: formatDate(dateRange.from, 'full'),
      });
    }
    return date > dateRange.to ? t('diary.errors.dateInFuture') : undefined;
  }

  function getTextError(text: string): string | undefined {
    return countCharacters(text) > MAX_ENTRY_TEXT_LENGTH
      ? t('diary.errors.textTooLong', { maxLength: MAX_ENTRY_TEXT_LENGTH })
      : undefined;
  }

  return z
    .object({
      type: z.enum(DIARY_ENTRY_TYPES),
      date: buildTextSchema(getDateError),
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
