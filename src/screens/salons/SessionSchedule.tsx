import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { CityTime } from '../../domain/cityTime';
import {
  getSessionKey,
  isSessionAvailable,
  SCHEDULE_DAY_COUNT,
} from '../../domain/salons';
import { useFormatters } from '../../i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { Session } from '../../types/feed';
import { SessionBadge } from './SessionBadge';
import { SessionText } from './SessionText';
import type { SessionCalendar } from './useSessionCalendar';
import { useSessionFormatter } from './useSessionFormatter';

interface AddSessionButtonProps {
  session: Session;
  calendar: SessionCalendar;
}

function AddSessionButton({
  session,
  calendar,
}: AddSessionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const formatSession = useSessionFormatter();
  if (calendar.isAdded(session)) {
    return (
      <View accessible role="img" aria-label={t('city.deviceCalendar.added')}>
        <Icon
          name="calendar-check"
          size={22}
          color={tones.success.foreground}
        />
      </View>
    );
  }
  return (
    <IconButton
      variant="plain"
      icon="calendar-plus"
      color={colors.primary}
      accessibilityLabel={t('salons.addSession', {
        session: formatSession(session),
      })}
      onPress={() => calendar.addSession(session)}
    />
  );
}

interface SessionScheduleProps {
  sessions: Session[];
  now: CityTime;
  calendar: SessionCalendar;
}

export function SessionSchedule({
  sessions,
  now,
  calendar,
}: SessionScheduleProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTimeRange } = useFormatters();
  return (
    <Section title={t('salons.schedule', { dayCount: SCHEDULE_DAY_COUNT })}>
      {sessions.length === 0 ? (
        <Card>
          <AppText color="textSecondary">{t('salons.emptySchedule')}</AppText>
        </Card>
      ) : (
        <ListGroup>
          {sessions.map(session => (
            <View key={getSessionKey(session)} style={styles.row}>
              <View accessible style={styles.summary}>
                <View style={styles.texts}>
                  <SessionText session={session} variant="bodyBold">
                    {formatRelativeDate(session.date, 'medium', now.date)}
                  </SessionText>
                  <SessionText
                    session={session}
                    variant="caption"
                    color="textSecondary"
                  >
                    {formatTimeRange(session.startTime, session.endTime)}
                  </SessionText>
                </View>
                <SessionBadge session={session} />
              </View>
              <View style={styles.control}>
                {isSessionAvailable(session, now) && (
                  <AddSessionButton session={session} calendar={calendar} />
                )}
              </View>
            </View>
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  texts: { flexShrink: 1 },
  control: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -SPACING.sm,
  },
});
