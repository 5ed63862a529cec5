import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { CardList } from '../../components/layout/CardList';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { getGroupTarget } from '../../domain/notificationTarget';
import { getGroupId } from '../../domain/reminders/reminderGroups';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useFormatters } from '../../i18n/LocaleProvider';
import { formatHour, formatReminderGroup } from '../../i18n/reminderTexts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUpcomingGroups } from '../../store/selectors/inboxSelectors';
import { selectChildren } from '../../store/selectors/profileSelectors';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import type { ReminderGroup } from '../../types/reminders';
import { EmptyList } from './EmptyList';
import { ListHeader } from './ListHeader';
import { NotificationCard } from './NotificationCard';
import { ReminderPicture } from './ReminderPicture';

function UpcomingCard({ group }: { group: ReminderGroup }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openTarget = useOpenTarget();
  const children = useAppSelector(selectChildren);
  const { reminderHour } = useAppSelector(selectSettings);
  return (
    <NotificationCard
      {...formatReminderGroup(group, children, { t, formatters })}
      picture={<ReminderPicture group={group} />}
      caption={t('notifications.upcoming.fireTime', {
        date: formatters.formatDate(group[0].fireDate, 'medium'),
        time: formatHour(reminderHour),
      })}
      onPress={() => openTarget(getGroupTarget(group))}
    />
  );
}

export function UpcomingReminders(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const feedStatus = useFeedStatus(['vaccines', 'checkups']);
  const { remindersOn } = useAppSelector(selectSettings);
  const groups = useAppSelector(selectUpcomingGroups);
  const hasChild = useAppSelector(state => selectChildren(state).length > 0);

  if (!remindersOn) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="bell"
          title={t('notifications.upcoming.off.title')}
          message={t('notifications.upcoming.off.message')}
          action={{
            label: t('notifications.upcoming.off.action'),
            onPress: () => dispatch(settingsChanged({ remindersOn: true })),
          }}
        />
      </ScrollContent>
    );
  }
  if (groups.length === 0) {
    const addChildAction = {
      label: t('profiles.add.child'),
      onPress: () => navigation.navigate('ChildEditor'),
    };
    return (
      <EmptyList
        feedStatus={feedStatus}
        illustration="spiralCalendar"
        title={t('notifications.upcoming.empty.title')}
        message={t('notifications.upcoming.empty.message')}
        action={hasChild ? undefined : addChildAction}
      />
    );
  }
  return (
    <CardList
      data={groups}
      feedStatus={feedStatus}
      keyExtractor={group => getGroupId(group[0])}
      ListHeaderComponent={
        <ListHeader
          feedStatus={feedStatus}
          summary={t('notifications.upcoming.count', { count: groups.length })}
        />
      }
      renderItem={({ item }) => <UpcomingCard group={item} />}
    />
  );
}
