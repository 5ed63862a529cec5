import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '../../components/Illustration';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SkeletonCards } from '../../components/Skeleton';
import { DEFAULT_DATE_PRESET } from '../../domain/dateFilter';
import type { EventFilters } from '../../domain/events';
import type { SalonFilters } from '../../domain/salons';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectFamilyEventFilters,
  selectFamilyEvents,
} from '../../store/selectors/eventSelectors';
import { selectAvailability } from '../../store/selectors/feedSelectors';
import {
  selectFamilySalonFilters,
  selectFamilySalons,
} from '../../store/selectors/salonSelectors';
import {
  eventFiltersReplaced,
  salonFiltersReplaced,
} from '../../store/slices/filtersSlice';
import { EventCard } from '../events/EventCard';
import { SalonCard } from '../salons/SalonCard';
import { CardCarousel } from './CardCarousel';

const PLACEHOLDERS = {
  events: { skeletonShape: 'cover', illustration: 'balloon' },
  salons: { skeletonShape: 'thumbnail', illustration: 'teddyBear' },
} as const;

interface TodaySectionProps {
  dataset: keyof typeof PLACEHOLDERS;
  isEmpty: boolean;
  onSeeAll: () => void;
  /** Opens the list without the date limit. */
  onSeeLater: () => void;
  children: ReactNode;
}

/** Renders nothing when `dataset` failed to load: Home's offline banner offers the retry. */
function TodaySection({
  dataset,
  isEmpty,
  onSeeAll,
  onSeeLater,
  children,
}: TodaySectionProps): ReactElement | null {
  const { t } = useTranslation();
  const availability = useAppSelector(state =>
    selectAvailability(state, [dataset]),
  );
  const { skeletonShape, illustration } = PLACEHOLDERS[dataset];
  const title = t(`${dataset}.home.title`);

  if (availability === 'loading') {
    return (
      <Section title={title}>
        <SkeletonCards shape={skeletonShape} cardCount={1} />
      </Section>
    );
  }
  if (availability !== 'ready') {
    return null;
  }
  if (isEmpty) {
    return (
      <Section title={title}>
        <ListGroup>
          <ListRow
            leading={<Illustration name={illustration} size={34} />}
            title={t(`${dataset}.home.empty`)}
            subtitle={t(`${dataset}.home.seeLater`)}
            onPress={onSeeLater}
          />
        </ListGroup>
      </Section>
    );
  }
  return (
    <Section
      title={title}
      action={{ label: t('common.seeAll'), onPress: onSeeAll }}
    >
      {children}
    </Section>
  );
}

export function OpenSalonsSection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const filters = useAppSelector(selectFamilySalonFilters);
  const salons = useAppSelector(selectFamilySalons);

  function openList(listFilters: SalonFilters): void {
    dispatch(salonFiltersReplaced(listFilters));
    navigation.navigate('Tabs', {
      screen: 'City',
      params: { section: 'salons' },
    });
  }

  return (
    <TodaySection
      dataset="salons"
      isEmpty={salons.length === 0}
      onSeeAll={() => openList(filters)}
      onSeeLater={() => openList({ ...filters, isOpenToday: false })}
    >
      <CardCarousel
        items={salons}
        renderCard={(salon, style) => <SalonCard salon={salon} style={style} />}
      />
    </TodaySection>
  );
}

export function WeekEventsSection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const filters = useAppSelector(selectFamilyEventFilters);
  const events = useAppSelector(selectFamilyEvents);

  function openList(listFilters: EventFilters): void {
    dispatch(eventFiltersReplaced(listFilters));
    navigation.navigate('Tabs', {
      screen: 'City',
      params: { section: 'events' },
    });
  }

  return (
    <TodaySection
      dataset="events"
      isEmpty={events.length === 0}
      onSeeAll={() => openList(filters)}
      onSeeLater={() => openList({ ...filters, dates: DEFAULT_DATE_PRESET })}
    >
      <CardCarousel
        items={events}
        renderCard={(event, style) => <EventCard event={event} style={style} />}
      />
    </TodaySection>
  );
}
