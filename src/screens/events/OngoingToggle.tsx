import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../i18n/LocaleProvider';
import { RADIUS, SHADOWS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface OngoingToggleProps {
  eventCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** The header of the group of events that began before today. */
export function OngoingToggle({
  eventCount,
  isExpanded,
  onPress,
}: OngoingToggleProps): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.toggle, { backgroundColor: colors.surface }]}
    >
      <Icon name="calendar-range" color={colors.primary} />
      <AppText variant="label" style={styles.label}>
        {joinParts([
          t('events.ongoing'),
          t('events.count', { count: eventCount }),
        ])}
      </AppText>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        color={colors.textSecondary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.card,
  },
  label: { flex: 1 },
});
