import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectChildEntries } from '../../../store/selectors/diarySelectors';
import type { Child } from '../../../types/records';
import { AddButton, AddButtonSpacer } from '../AddButton';
import { TimelineList } from './TimelineList';

export function TimelineSection({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const entries = useAppSelector(state => selectChildEntries(state, child.id));
  const addEntryAction: Action = {
    label: t('diary.addEntry'),
    icon: 'plus',
    onPress: () =>
      navigation.navigate('DiaryEntryEditor', { childId: child.id }),
  };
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
