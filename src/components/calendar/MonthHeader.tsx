import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addMonths, listDates } from '../../domain/calendarDate';
import { useFormatters } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import type { CalendarDate } from '../../types/common';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** An arbitrary Monday to Sunday, from which the weekday names are formatted. */
const WEEKDAY_DATES = listDates({ from: '2024-01-01', to: '2024-01-07' });

interface MonthHeaderProps {
  monthStart: CalendarDate;
  hasPreviousMonth: boolean;
  onChange: (monthStart: CalendarDate) => void;
}

export function MonthHeader({
  monthStart,
  hasPreviousMonth,
  onChange,
}: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <View style={styles.row}>
        <AppText
          role="heading"
          aria-live="polite"
          variant="bodyBold"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {formatDate(monthStart, 'month')}
        </AppText>
        {hasPreviousMonth && (
          <IconButton
            variant="plain"
            icon="chevron-left"
            accessibilityLabel={t('city.monthCalendar.previous')}
            onPress={() => onChange(addMonths(monthStart, -1))}
          />
        )}
        <IconButton
          variant="plain"
          icon="chevron-right"
          accessibilityLabel={t('city.monthCalendar.next')}
          onPress={() => onChange(addMonths(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_DATES.map(date => (
          <AppText
            key={date}
            variant="badge"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: SPACING.sm },
  weekday: { flex: 1, paddingBottom: SPACING.xs, textAlign: 'center' },
});
