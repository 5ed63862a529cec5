import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { PermissionBanner } from '../../components/PermissionBanner';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface AddToCalendarFooterProps {
  label: string;
  isAdded: boolean;
  isDenied: boolean;
  onAdd: () => void;
}

export function AddToCalendarFooter({
  label,
  isAdded,
  isDenied,
  onAdd,
}: AddToCalendarFooterProps): ReactElement {
  const { t } = useTranslation();
  const { foreground: color, background } = useTheme().tones.success;
  return (
    <>
      {isDenied && <PermissionBanner permission="calendar" />}
      {isAdded ? (
        <View style={[styles.confirmation, { backgroundColor: background }]}>
          <Icon name="calendar-check" color={color} />
          <AppText variant="bodyBold" style={[styles.label, { color }]}>
            {t('city.deviceCalendar.added')}
          </AppText>
        </View>
      ) : (
        <Button icon="calendar-plus" label={label} onPress={onAdd} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  confirmation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
