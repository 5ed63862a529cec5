import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import type { ChildSchedule } from '../../domain/dueNotices';
import { sortByUrgency } from '../../domain/vaccines/doseStatus';
import { useAppSelector } from '../../store/hooks';
import { selectLocalizedVaccines } from '../../store/selectors/vaccineSelectors';
import { selectToday } from '../../store/slices/clockSlice';
import type { VaccineCategory } from '../../types/feed';
import { DoctorNote } from './DoctorNote';
import { VaccineCard } from './VaccineCard';
import { VaccineOverviewCard } from './VaccineOverviewCard';

interface VaccineListProps {
  category: VaccineCategory;
  /** Absent when the family has no child. */
  schedule: ChildSchedule | undefined;
}

export function VaccineList({
  category,
  schedule,
}: VaccineListProps): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const vaccines = useAppSelector(selectLocalizedVaccines).filter(
    vaccine => vaccine.category === category,
  );
  if (vaccines.length === 0) {
    return (
      <EmptyState
        illustration="spiralCalendar"
        title={t('vaccines.empty.title')}
        message={t('vaccines.empty.message')}
      />
    );
  }
  return (
    <>
      {schedule
        ? sortByUrgency(schedule.vaccines, today)
            .filter(({ vaccine }) => vaccine.category === category)
            .map(scheduled => (
              <VaccineCard
                key={scheduled.vaccine.id}
                schedule={schedule}
                scheduled={scheduled}
              />
            ))
        : vaccines.map(vaccine => (
            <VaccineOverviewCard key={vaccine.id} vaccine={vaccine} />
          ))}
      <DoctorNote />
    </>
  );
}
