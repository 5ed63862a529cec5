import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getDay } from '../../domain/calendarDate';
import type { EventPeriod } from '../../domain/events';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectCityDate } from '../../store/slices/clockSlice';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

/** Shows the first date on a cover, or the last date once the event is ongoing. */
export function EventDateTile({
  period,
}: {
  period: EventPeriod;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const isMonthFirst = useLanguage() === 'ja';
  const today = useAppSelector(selectCityDate);
  const showsLastDate = period.firstDate < today && period.lastDate >= today;
  const date = showsLastDate ? period.lastDate : period.firstDate;
  const dayLabel =
    date === today ? t('common.dates.today') : formatDate(date, 'weekday');
  // The cover has a fixed height, so the text grows less.
  const scaleLimit = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

  return (
    <View
      style={[
        styles.tile,
        isMonthFirst && styles.reversed,
        { backgroundColor: colors.surface },
      ]}
    >
      <AppText
        variant="badge"
        color="primary"
        style={styles.weekday}
        {...scaleLimit}
      >
        {showsLastDate ? t('events.until') : dayLabel}
      </AppText>
      <AppText variant="title" style={styles.day} {...scaleLimit}>
        {getDay(date)}
      </AppText>
      <AppText variant="badge" color="textSecondary" {...scaleLimit}>
        {formatDate(date, 'monthName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    alignItems: 'center',
    minWidth: 54,
    padding: 6,
    borderRadius: RADIUS.small,
  },
  reversed: { flexDirection: 'column-reverse' },
  weekday: { textTransform: 'uppercase' },
  day: { marginVertical: -3 },
});
