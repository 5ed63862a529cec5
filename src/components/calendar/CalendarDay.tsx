import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarProps, DateData } from 'react-native-calendars';

import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const CIRCLE_SIZE = 38;

export type DayMarking = NonNullable<CalendarProps['markedDates']>[string];

/** The props that react-native-calendars passes to its `dayComponent`. */
interface CalendarDayProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({
  date,
  marking = {},
  onPress,
}: CalendarDayProps): ReactElement {
  const { colors, tones } = useTheme();
  const isRangeEnd = marking.startingDay || marking.endingDay;
  const unfilledColor = marking.today || marking.selected ? 'primary' : 'text';

  return (
    <Touchable
      role="checkbox"
      aria-checked={marking.selected}
      aria-label={marking.accessibilityLabel}
      disabled={marking.disabled}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      {marking.selected && (
        <View
          style={[
            styles.band,
            { backgroundColor: tones.primary.background },
            marking.startingDay && styles.bandStart,
            marking.endingDay && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          marking.today && { borderColor: colors.primary },
          isRangeEnd && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant={marking.disabled ? 'bodySmall' : 'label'}
          color={isRangeEnd ? 'onPrimary' : unfilledColor}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {date?.day}
        </AppText>
        {marking.marked && (
          <View
            style={[
              styles.dot,
              {
                backgroundColor: isRangeEnd
                  ? colors.onPrimary
                  : colors.decorative,
              },
            ]}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
  },
  band: { position: 'absolute', left: 0, right: 0, height: CIRCLE_SIZE },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: CIRCLE_SIZE / 2,
  },
  dot: {
    position: 'absolute',
    bottom: 2,
    width: 5,
    height: 5,
    borderRadius: RADIUS.full,
  },
});
