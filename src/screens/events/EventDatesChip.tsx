import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Chip } from '../../components/Chip';
import {
  applyPickedDate,
  DATE_PRESETS,
  DEFAULT_DATE_PRESET,
  resolveDateRange,
  type DateFilter,
} from '../../domain/dateFilter';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectCityDate } from '../../store/slices/clockSlice';
import { SPACING } from '../../theme/metrics';

interface EventDatesChipProps {
  dates: DateFilter;
  onChange: (dates: DateFilter) => void;
}

export function EventDatesChip({
  dates,
  onChange,
}: EventDatesChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useAppSelector(selectCityDate);
  const [isOpen, setIsOpen] = useState(false);
  const label =
    typeof dates === 'string'
      ? t(`events.datePresets.${dates}`)
      : formatDateRange(dates, 'short');

  return (
    <>
      <Chip
        role="button"
        icon="calendar-blank-outline"
        hasChevron
        label={label}
        accessibilityLabel={`${t('events.dates')}: ${label}`}
        isSelected={dates !== DEFAULT_DATE_PRESET}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={t('events.dates')}
          onClose={() => setIsOpen(false)}
          footer={
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
          }
        >
          <View role="radiogroup" style={styles.presets}>
            {DATE_PRESETS.map(preset => (
              <Chip
                key={preset}
                role="radio"
                label={t(`events.datePresets.${preset}`)}
                isSelected={preset === dates}
                onPress={() => onChange(preset)}
              />
            ))}
          </View>
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            {t('events.rangeHint')}
          </AppText>
          <MonthCalendar
            hasFixedHeight
            today={today}
            selection={resolveDateRange(dates, today)}
            onPickDate={date => onChange(applyPickedDate(dates, date))}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  hint: { marginTop: SPACING.md },
});
