import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { splitIntoBatches } from '../../domain/collections';
import { formatHour } from '../../i18n/reminderTexts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const HOUR_ROWS = splitIntoBatches(HOURS, 4);

interface HourOptionProps {
  hour: number;
  isSelected: boolean;
  onPress: () => void;
}

function HourOption({
  hour,
  isSelected,
  onPress,
}: HourOptionProps): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor = isSelected
    ? colors.primary
    : tones.neutral.background;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { backgroundColor }]}
    >
      <AppText
        variant={isSelected ? 'bodyBold' : 'body'}
        color={isSelected ? 'onPrimary' : 'text'}
        // Four options share a row at every text size.
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {formatHour(hour)}
      </AppText>
    </Touchable>
  );
}

export function ReminderHourRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { reminderHour } = useAppSelector(selectSettings);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('notifications.settings.reminderTime');

  function selectHour(hour: number): void {
    setIsOpen(false);
    dispatch(settingsChanged({ reminderHour: hour }));
  }

  return (
    <>
      <ListRow
        icon="clock-outline"
        title={title}
        value={formatHour(reminderHour)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          {HOUR_ROWS.map(hours => (
            <View key={hours[0]} style={styles.row}>
              {hours.map(hour => (
                <HourOption
                  key={hour}
                  hour={hour}
                  isSelected={hour === reminderHour}
                  onPress={() => selectHour(hour)}
                />
              ))}
            </View>
          ))}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.small,
  },
});
