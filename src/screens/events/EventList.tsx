import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CardList } from '../../components/layout/CardList';
import { ResultCount } from '../../components/ResultCount';
import { SectionHeader } from '../../components/Section';
import { resolveDateRange } from '../../domain/dateFilter';
import {
  DEFAULT_EVENT_FILTERS,
  findNextEventDate,
  type DatedEvent,
} from '../../domain/events';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectEventFilters } from '../../store/selectors/eventSelectors';
import { selectEvents } from '../../store/selectors/feedSelectors';
import { selectCityDate } from '../../store/slices/clockSlice';
import {
  eventFiltersChanged,
  selectEventView,
} from '../../store/slices/filtersSlice';
import { ListControls } from '../city/ListControls';
import { ListPlaceholder } from '../city/ListPlaceholder';
import { EmptyDayRow } from './EmptyDayRow';
import { EventCalendar } from './EventCalendar';
import { EventCard } from './EventCard';
import { EventFilterChips } from './EventFilterChips';
import { EventViewButton } from './EventViewButton';
import { OngoingToggle } from './OngoingToggle';
import { useEventResults } from './useEventResults';

type Row = DatedEvent | 'ongoingToggle' | 'upcomingHeading';

function buildRows(
  ongoing: DatedEvent[],
  upcoming: DatedEvent[],
  isOngoingExpanded: boolean,
): Row[] {
  if (ongoing.length === 0) {
    return upcoming;
  }
  if (!isOngoingExpanded) {
    return ['ongoingToggle', ...upcoming];
  }
  return upcoming.length === 0
    ? ['ongoingToggle', ...ongoing]
    : ['ongoingToggle', ...ongoing, 'upcomingHeading', ...upcoming];
}

export function EventList(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const feedStatus = useFeedStatus(['events']);
  const filters = useAppSelector(selectEventFilters);
  const view = useAppSelector(selectEventView);
  const today = useAppSelector(selectCityDate);
  const isDatasetEmpty = useAppSelector(
    state => selectEvents(state).length === 0,
  );
  const [keyword, setKeyword] = useState('');
  const [pickedDate, setPickedDate] = useState(today);
  const [isOngoingExpanded, setIsOngoingExpanded] = useState(false);

  const selectedDate = pickedDate < today ? today : pickedDate;
  const { matches, ongoing, upcoming } = useEventResults(
    keyword,
    view === 'calendar'
      ? { from: selectedDate, to: selectedDate }
      : resolveDateRange(filters.dates, today),
  );
  const showsCalendar = view === 'calendar' && matches.length > 0;
  const resultCount = ongoing.length + upcoming.length;
  const outOfRangeCount = matches.length - resultCount;

  function clearFilters(): void {
    setKeyword('');
    dispatch(eventFiltersChanged(DEFAULT_EVENT_FILTERS));
  }

  function showAllDates(): void {
    dispatch(eventFiltersChanged({ dates: 'allDates' }));
  }

  function renderPlaceholder(): ReactElement {
    if (showsCalendar) {
      return (
        <EmptyDayRow
          nextEventDate={findNextEventDate(matches, selectedDate)}
          onPickDate={setPickedDate}
        />
      );
    }
    if (outOfRangeCount > 0) {
      return (
        <EmptyState
          illustration="spiralCalendar"
          title={t('events.otherDates.title')}
          message={t('events.otherDates.message', { count: outOfRangeCount })}
          action={{
            label: t('events.otherDates.showAll'),
            onPress: showAllDates,
          }}
        />
      );
    }
    return (
      <ListPlaceholder
        feedStatus={feedStatus}
        skeletonShape="cover"
        isDatasetEmpty={isDatasetEmpty}
        emptyIllustration="balloon"
        emptyTitle={t('events.empty')}
        onClearFilters={clearFilters}
      />
    );
  }

  function renderRow({ item: row }: { item: Row }): ReactElement {
    switch (row) {
      case 'ongoingToggle':
        return (
          <OngoingToggle
            eventCount={ongoing.length}
            isExpanded={isOngoingExpanded}
            onPress={() => setIsOngoingExpanded(!isOngoingExpanded)}
          />
        );
      case 'upcomingHeading':
        return <SectionHeader title={t('events.upcoming')} />;
      default:
        return <EventCard event={row} />;
    }
  }

  return (
    <>
      <ListControls
        feedStatus={feedStatus}
        searchLabel={t('events.search')}
        keyword={keyword}
        onKeywordChange={setKeyword}
      >
        <EventFilterChips
          filters={filters}
          hasDatesChip={view === 'list'}
          onChange={changes => dispatch(eventFiltersChanged(changes))}
        />
      </ListControls>
      <CardList
        data={buildRows(ongoing, upcoming, isOngoingExpanded)}
        keyExtractor={row =>
          typeof row === 'string' ? row : `event:${row.id}`
        }
        getItemType={row => (typeof row === 'string' ? row : 'event')}
        renderItem={renderRow}
        feedStatus={feedStatus}
        queryKey={JSON.stringify([filters, keyword, view])}
        ListHeaderComponent={
          <>
            {!isDatasetEmpty && (
              <ResultCount text={t('events.count', { count: resultCount })}>
                <EventViewButton />
              </ResultCount>
            )}
            {showsCalendar && (
              <EventCalendar
                events={matches}
                today={today}
                selectedDate={selectedDate}
                onPickDate={setPickedDate}
              />
            )}
          </>
        }
        ListFooterComponent={
          view === 'list' && resultCount > 0 && outOfRangeCount > 0 ? (
            <Button
              variant="text"
              label={t('events.otherDates.showMore', {
                eventCount: outOfRangeCount,
              })}
              onPress={showAllDates}
            />
          ) : null
        }
        ListEmptyComponent={renderPlaceholder()}
      />
    </>
  );
}
