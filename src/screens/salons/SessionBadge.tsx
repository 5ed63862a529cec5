import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { getSessionState, type SessionState } from '../../domain/salons';
import { useAppSelector } from '../../store/hooks';
import { selectCityTime } from '../../store/slices/clockSlice';
import type { Tone } from '../../theme/colors';
import type { Session } from '../../types/feed';

const STATE_TONES: Record<SessionState, Tone> = {
  open: 'success',
  scheduled: 'info',
  cancelled: 'error',
  finished: 'neutral',
};

export function SessionBadge({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const sessionState = useAppSelector(state =>
    getSessionState(session, selectCityTime(state)),
  );
  return (
    <Badge
      tone={STATE_TONES[sessionState]}
      label={t(`salons.states.${sessionState}`)}
    />
  );
}
