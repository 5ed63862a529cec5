import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { MultiSelectChip } from '../../components/MultiSelectChip';
import { useWards } from '../../hooks/useWards';
import { useAppSelector } from '../../store/hooks';
import { selectProfiles } from '../../store/selectors/profileSelectors';

interface WardChipProps {
  wardIds: string[];
  onChange: (wardIds: string[]) => void;
}

export function WardChip({ wardIds, onChange }: WardChipProps): ReactElement {
  const { t } = useTranslation();
  const { wardOptions, getWardName } = useWards();
  // A selected ward that has left the feed stays listed, so that it can be deselected.
  const removedOptions = wardIds
    .filter(wardId => !wardOptions.some(({ value }) => value === wardId))
    .map(wardId => ({ value: wardId, label: getWardName(wardId) }));
  return (
    <MultiSelectChip
      title={t('common.ward')}
      options={[...wardOptions, ...removedOptions]}
      values={wardIds}
      onChange={onChange}
    />
  );
}

interface MyChildrenChipProps {
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

/** Renders nothing for a family without profiles. */
export function MyChildrenChip({
  isSelected,
  onChange,
}: MyChildrenChipProps): ReactElement | null {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  if (profiles.length === 0) {
    return null;
  }
  return (
    <Chip
      role="checkbox"
      icon="baby-face-outline"
      label={t('city.myChildren')}
      isSelected={isSelected}
      onPress={() => onChange(!isSelected)}
    />
  );
}
