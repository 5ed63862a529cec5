import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/ToastProvider';
import { IconButton, type IconButtonProps } from '../../components/IconButton';
import type { SavableItem } from '../../domain/savedItems';
import { useDependencies } from '../../ports/dependencies';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSavedItem } from '../../store/selectors/savedSelectors';
import { toggleSavedItem } from '../../store/thunks/savedThunks';
import { useTheme } from '../../theme/theme';

type SaveButtonProps = SavableItem & Pick<IconButtonProps, 'variant'>;

/** The heart that adds a feed item to Saved or removes it. */
export function SaveButton({
  dataset,
  itemId,
  title,
  variant,
}: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { logger } = useDependencies();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isSaved = useAppSelector(
    state => selectSavedItem(state, dataset, itemId) !== undefined,
  );

  async function toggleSaved(): Promise<void> {
    try {
      await dispatch(toggleSavedItem({ dataset, itemId, title }));
    } catch (error) {
      logger.logError('failed to toggle a saved item', error);
      showToast({ tone: 'error', message: t('common.failures.save') });
    }
  }

  return (
    <IconButton
      variant={variant}
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? colors.primary : colors.text}
      accessibilityLabel={t(isSaved ? 'saved.remove' : 'saved.add', { title })}
      onPress={toggleSaved}
    />
  );
}
