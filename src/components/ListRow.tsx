import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { MAX_FONT_SCALE_WITH_ICON } from '../theme/typography';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** At the default text size. A value or badge that leaves the title less wraps below it. */
const MIN_TITLE_WIDTH = 116;

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  iconTone?: Tone;
  /** An avatar or an illustration, in place of `icon`. */
  leading?: ReactNode;
  /** The current value of a row that opens a choice. */
  value?: string;
  /** A badge; or a control, when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = 'primary',
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const { colors, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      {icon && fontScale <= MAX_FONT_SCALE_WITH_ICON && (
        <View
          style={[
            styles.iconTile,
            { backgroundColor: tones[iconTone].background },
          ]}
        >
          <Icon name={icon} color={tones[iconTone].foreground} />
        </View>
      )}
      <View style={styles.body}>
        <View
          style={[styles.texts, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          <AppText variant="bodyBold">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="bodySmall" color="textSecondary">
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {onPress && !trailing && (
        <Icon name="chevron-right" color={colors.textSecondary} />
      )}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View
            key={row.key}
            style={
              index > 0 && [styles.divided, { borderTopColor: colors.divider }]
            }
          >
            {row}
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingVertical: 10,
  },
  iconTile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // No `flexShrink`: Yoga would ignore the basis, and the row would not wrap.
  texts: { flexGrow: 1, maxWidth: '100%' },
  group: { gap: 0, paddingVertical: 2, paddingHorizontal: 14 },
  divided: { borderTopWidth: 1 },
});
