import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useAppSelector } from '../../../store/hooks';
import { selectChildEntries } from '../../../store/selectors/diarySelectors';
import type { Child } from '../../../types/records';
import { AddButton, AddButtonSpacer } from '../AddButton';
import { useAddEntryAction } from '../useAddEntryAction';
import { TimelineList } from './TimelineList';

export function TimelineSection({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const entries = useAppSelector(state => selectChildEntries(state, child.id));
  const addEntryAction = useAddEntryAction(child.id);
  const [newestEntry] = entries;

  if (!newestEntry) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="crayon"
          title={t('diary.timeline.empty.title', { name: child.name })}
          message={t('diary.timeline.empty.message')}
          action={addEntryAction}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <TimelineList
        child={child}
        entries={entries}
        // Returns to the top for another child, and to show a new entry there.
        queryKey={newestEntry.id}
        ListFooterComponent={AddButtonSpacer}
      />
      <AddButton {...addEntryAction} />
    </>
  );
}
