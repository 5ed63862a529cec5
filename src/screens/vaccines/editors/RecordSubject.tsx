import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '../../../components/ListRow';
import { ProfileAvatar } from '../../../components/ProfileAvatar';
import type { Child } from '../../../types/records';

interface RecordSubjectProps {
  child: Child;
  title: string;
}

/** Says what is being recorded and for whom, so that siblings' records are not mixed up. */
export function RecordSubject({
  child,
  title,
}: RecordSubjectProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        leading={<ProfileAvatar profile={child} size={44} />}
        title={title}
        subtitle={child.name}
      />
    </ListGroup>
  );
}
