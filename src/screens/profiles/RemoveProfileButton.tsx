import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { countProfileContents } from '../../domain/profiles';
import type { Editor } from '../../hooks/useEditor';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRecords } from '../../store/selectors/recordSelectors';
import { deleteProfile } from '../../store/thunks/profileThunks';
import type { ChildProfile } from '../../types/records';

interface RemoveProfileButtonProps {
  profile: ChildProfile;
  editor: Pick<Editor<FieldValues, unknown>, 'confirmDeletion'>;
}

export function RemoveProfileButton({
  profile,
  editor,
}: RemoveProfileButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectRecords);
  // A pregnancy may have ended in a loss, so its removal is not shown in red.
  const isDestructive = profile.kind === 'child';

  function requestRemoval(): void {
    const contents = countProfileContents(records, profile)
      .map(({ content, count }) =>
        t(`common.contentCounts.${content}`, { count }),
      )
      .join(t('common.listSeparator'));
    const consequence = t('profiles.remove.consequence');
    editor.confirmDeletion(
      {
        title: t(`profiles.remove.${profile.kind}.title`, {
          name: profile.name,
        }),
        message: contents
          ? `${t('profiles.remove.alsoRemoved', { records: contents })}\n\n${consequence}`
          : consequence,
        confirmLabel: t(`profiles.remove.${profile.kind}.confirm`),
        isDestructive,
      },
      () => dispatch(deleteProfile(profile)),
    );
  }

  return (
    <Button
      variant={isDestructive ? 'destructive' : 'text'}
      label={t(`profiles.remove.${profile.kind}.action`)}
      onPress={requestRemoval}
    />
  );
}
