import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { sortBy } from '../../domain/collections';
import type { ChildSchedule } from '../../domain/dueNotices';
import { useAppSelector } from '../../store/hooks';
import { selectLocalizedCheckups } from '../../store/selectors/vaccineSelectors';
import { CheckupOverviewCard, CheckupCard } from './CheckupCard';
import { DoctorNote } from './DoctorNote';

export function CheckupList({
  schedule,
}: {
  schedule: ChildSchedule | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const checkups = useAppSelector(selectLocalizedCheckups);
  if (checkups.length === 0) {
    return (
      <EmptyState
        illustration="stethoscope"
        title={t('vaccines.checkups.empty.title')}
        message={t('vaccines.checkups.empty.message')}
      />
    );
  }
  return (
    <>
      {schedule
        ? schedule.checkups.map(scheduled => (
            <CheckupCard
              key={scheduled.checkup.id}
              childId={schedule.child.id}
              scheduled={scheduled}
            />
          ))
        : sortBy(checkups, checkup => checkup.ageMonths).map(checkup => (
            <CheckupOverviewCard key={checkup.id} checkup={checkup} />
          ))}
      <DoctorNote />
    </>
  );
}
