import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ProfileAvatar } from '../../components/ProfileAvatar';
import { Section } from '../../components/Section';
import {
  countContents,
  groupRecords,
  type ContentKind,
} from '../../domain/records';
import { useProfileStage } from '../../hooks/useProfileStage';
import type { ChildProfile, TaggedRecord } from '../../types/records';

const CONTENT_ICONS: Record<ContentKind, IconName> = {
  diaryEntry: 'book-heart-outline',
  photo: 'image-multiple-outline',
  vaccinationRecord: 'needle',
  vaccineExemption: 'minus-circle-outline',
  checkupRecord: 'stethoscope',
  pregWeight: 'scale-bathroom',
  savedItem: 'heart-outline',
};

function ProfileRow({ profile }: { profile: ChildProfile }): ReactElement {
  return (
    <ListRow
      leading={<ProfileAvatar profile={profile} size={38} />}
      title={profile.name}
      subtitle={useProfileStage(profile)}
    />
  );
}

interface ContentsListProps {
  title: string;
  records: readonly TaggedRecord[];
  recoveredPhotoCount?: number;
  includesSettings: boolean;
}

export function ContentsList({
  title,
  records,
  recoveredPhotoCount = 0,
  includesSettings,
}: ContentsListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <ListGroup>
        {groupRecords(records).profile.map(profile => (
          // Without its photo, which is not on the phone before a restore.
          <ProfileRow
            key={profile.id}
            profile={{ ...profile, photoUri: undefined }}
          />
        ))}
        {countContents(records).map(({ content, count }) => (
          <ListRow
            key={content}
            icon={CONTENT_ICONS[content]}
            title={t(`common.contentCounts.${content}`, { count })}
          />
        ))}
        {recoveredPhotoCount > 0 && (
          <ListRow
            icon="image-refresh-outline"
            title={t('backup.restore.recoveredPhotos', {
              count: recoveredPhotoCount,
            })}
          />
        )}
        {includesSettings && (
          <ListRow icon="cog-outline" title={t('settings.title')} />
        )}
      </ListGroup>
    </Section>
  );
}
