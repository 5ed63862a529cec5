import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '../../components/Illustration';
import { ListGroup, ListRow } from '../../components/ListRow';
import { getOlderDoses, type ChildSchedule } from '../../domain/dueNotices';
import { getRoutineProgress } from '../../domain/vaccines/doseStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/slices/clockSlice';

/** Explains the overdue doses of a child whose history has not been entered. */
export function HandbookSuggestion({
  schedule,
}: {
  schedule: ChildSchedule;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const { child, vaccines } = schedule;
  if (
    getRoutineProgress(vaccines, today).doneCount > 0 ||
    getOlderDoses([schedule], today).doseCount === 0
  ) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<Illustration name="openBook" size={34} />}
        title={t('vaccines.handbook.title')}
        subtitle={t('vaccines.handbook.message')}
        onPress={() =>
          navigation.navigate('VisitEditor', {
            childId: child.id,
            afterDate: child.birthDate,
          })
        }
      />
    </ListGroup>
  );
}
