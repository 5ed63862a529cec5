import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../theme/theme';

interface DismissButtonProps {
  /** Of the inbox item, for screen readers. */
  title: string;
  onPress: () => void;
}

export function DismissButton({
  title,
  onPress,
}: DismissButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <IconButton
      variant="plain"
      icon="close"
      color={colors.textSecondary}
      accessibilityLabel={t('notifications.inbox.dismiss', { title })}
      onPress={onPress}
    />
  );
}
