import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MultiSelectChip } from '../../components/MultiSelectChip';
import { EVENT_TYPES, type EventFilters } from '../../domain/events';
import { MyChildrenChip, WardChip } from '../city/FilterChips';
import { EventDatesChip } from './EventDatesChip';

interface EventFilterChipsProps {
  filters: EventFilters;
  hasDatesChip: boolean;
  onChange: (changes: Partial<EventFilters>) => void;
}

export function EventFilterChips({
  filters,
  hasDatesChip,
  onChange,
}: EventFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {hasDatesChip && (
        <EventDatesChip
          dates={filters.dates}
          onChange={dates => onChange({ dates })}
        />
      )}
      <MultiSelectChip
        title={t('events.type')}
        options={EVENT_TYPES.map(value => ({
          value,
          label: t(`events.types.${value}`),
        }))}
        values={filters.types}
        onChange={types => onChange({ types })}
      />
      <WardChip
        wardIds={filters.wards}
        onChange={wards => onChange({ wards })}
      />
      <MyChildrenChip
        isSelected={filters.isForMyChildren}
        onChange={isForMyChildren => onChange({ isForMyChildren })}
      />
    </>
  );
}
