import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '../theme/illustrations';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { MascotScene } from './MascotScene';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

/** Belongs inside a scrolling container, since large text makes it tall. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <MascotScene size={176} illustration={illustration} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

export function NoMatchState({
  onClearFilters,
}: {
  onClearFilters: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="magnifyingGlassTiltedLeft"
      title={t('common.noMatch.title')}
      message={t('common.noMatch.message')}
      action={{
        label: t('common.noMatch.clearFilters'),
        onPress: onClearFilters,
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.md, textAlign: 'center' },
  message: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
  action: { minWidth: 192, marginTop: SPACING.md },
});
