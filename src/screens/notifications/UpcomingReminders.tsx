import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { CardList } from '../../components/layout/CardList';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListGroup, ListRow } from '../../components/ListRow';
import { getGroupTarget } from '../../domain/notificationTarget';
import { getGroupId } from '../../domain/reminders/reminderGroups';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useFormatters } from '../../i18n/LocaleProvider';
import {
  formatHour,
  formatReminderGroup,
  formatSubjects,
} from '../../i18n/reminderTexts';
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
import { ReminderPicture } from './ReminderPicture';

interface UpcomingRowProps {
  group: ReminderGroup;
  isFirstOfDate: boolean;
}

function UpcomingRow({ group, isFirstOfDate }: UpcomingRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const openTarget = useOpenTarget();
  const children = useAppSelector(selectChildren);
  const [{ kind, fireDate }] = group;
  const { title, body } = formatReminderGroup(group, children, {
    t,
    formatters,
  });
  return (
    <View style={styles.row}>
      {isFirstOfDate && (
        <AppText role="heading" variant="label" color="primary">
          {formatters.formatRelativeDate(fireDate, 'long')}
        </AppText>
      )}
      <ListGroup>
        <ListRow
          leading={<ReminderPicture group={group} size={38} />}
          title={formatSubjects(group, { t, formatters })}
          subtitle={kind === 'event' ? body : title}
          onPress={() => openTarget(getGroupTarget(group))}
        />
      </ListGroup>
    </View>
  );
}

export function UpcomingReminders(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const feedStatus = useFeedStatus(['vaccines', 'checkups']);
  const { remindersOn, reminderHour } = useAppSelector(selectSettings);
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
          summary={t('notifications.upcoming.count', {
            count: groups.length,
            time: formatHour(reminderHour),
          })}
        />
      }
      renderItem={({ item, index }) => (
        <UpcomingRow
          group={item}
          isFirstOfDate={item[0].fireDate !== groups[index - 1]?.[0].fireDate}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
});
