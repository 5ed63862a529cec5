import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import {
  permissionPromptAnswered,
  selectPermissionPrompt,
} from '../../store/slices/inboxSlice';
import { SPACING } from '../../theme/metrics';

/** Gives the reason before the system prompt, which iOS shows only once. */
export function NotificationPermissionPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isMissing, requestPermission } = useNotificationPermission();
  const permissionPrompt = useAppSelector(selectPermissionPrompt);
  const hasProfile = useAppSelector(state => selectProfiles(state).length > 0);
  if (!hasProfile || !isMissing || permissionPrompt !== 'unanswered') {
    return null;
  }
  return (
    <Card>
      <View style={styles.header}>
        <Illustration name="bell" size={34} />
        <AppText role="heading" variant="bodyBold" style={styles.title}>
          {t('notifications.permission.title')}
        </AppText>
      </View>
      <AppText variant="bodySmall" color="textSecondary">
        {t('notifications.permission.message')}
      </AppText>
      <View style={styles.actions}>
        <Button
          isCompact
          label={t('notifications.permission.allow')}
          onPress={requestPermission}
        />
        <Button
          variant="text"
          isCompact
          label={t('notifications.permission.postpone')}
          onPress={() => dispatch(permissionPromptAnswered('postponed'))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginTop: SPACING.xs,
  },
});
