import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../components/OptionRow';
import { localizeItem } from '../domain/localization';
import { useLanguage } from '../i18n/LocaleProvider';
import { useAppSelector } from '../store/hooks';
import { selectWards } from '../store/selectors/feedSelectors';
import { selectKnownWards } from '../store/slices/knownWardsSlice';

interface Wards {
  wardOptions: Option<string>[];
  /** Also names a ward that has since left the feed. */
  getWardName: (wardId: string) => string;
  /** "All wards" for an empty list. */
  formatWards: (wardIds: string[]) => string;
}

export function useWards(): Wards {
  const { t } = useTranslation();
  const language = useLanguage();
  const wards = useAppSelector(selectWards);
  const knownWards = useAppSelector(selectKnownWards);

  return useMemo(() => {
    // `knownWards` has its own storage key, so it can be lost while `wards` is cached.
    const allWards = [...wards, ...knownWards];

    function getWardName(wardId: string): string {
      const ward = allWards.find(({ id }) => id === wardId);
      return ward ? localizeItem(ward, language).name : wardId;
    }
    return {
      wardOptions: wards.map(({ id }) => ({
        value: id,
        label: getWardName(id),
      })),
      getWardName,
      formatWards: wardIds =>
        wardIds.length === 0
          ? t('common.allWards')
          : wardIds.map(getWardName).join(t('common.listSeparator')),
    };
  }, [knownWards, language, t, wards]);
}
