import { useTranslation } from 'react-i18next';

import { AGE_BANDS, getAgeBand } from '../domain/family';
import { isTargetedAt } from '../domain/targeting';
import { useAppSelector } from '../store/hooks';
import { selectProfiles } from '../store/selectors/profileSelectors';
import { selectToday } from '../store/slices/clockSlice';
import type { AgeBand } from '../types/feed';

/** Adjacent bands read as one range of years. */
const MERGED_BANDS: Record<string, '0-2' | '1-5' | '0-5'> = {
  '0,1-2': '0-2',
  '1-2,3-5': '1-5',
  '0,1-2,3-5': '0-5',
};

interface AgeBandTexts {
  /** "Pregnancy, Ages 0–2"; "All ages" for an empty or complete list. */
  ageLabel: string;
  /** "Right for Hana"; undefined when the bands fit no profile. */
  matchLabel: string | undefined;
}

export function useAgeBandTexts(ageBands: readonly AgeBand[]): AgeBandTexts {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const today = useAppSelector(selectToday);
  const separator = t('common.listSeparator');

  const sortedBands = AGE_BANDS.filter(ageBand => ageBands.includes(ageBand));
  const mergedBand =
    MERGED_BANDS[sortedBands.filter(ageBand => ageBand !== 'pregnancy').join()];
  const labelKeys = mergedBand
    ? [...sortedBands.filter(ageBand => ageBand === 'pregnancy'), mergedBand]
    : sortedBands;
  const isForAllAges =
    sortedBands.length === 0 || sortedBands.length === AGE_BANDS.length;
  const names = profiles
    .filter(profile => isTargetedAt(ageBands, [getAgeBand(profile, today)]))
    .map(profile => profile.name);

  return {
    ageLabel: isForAllAges
      ? t('common.allAges')
      : labelKeys.map(key => t(`common.ageBands.${key}`)).join(separator),
    matchLabel:
      names.length > 0
        ? t('common.rightFor', { names: names.join(separator) })
        : undefined,
  };
}
