import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { CheckupStatus } from '../../domain/dueNotices';
import { STATUS_STYLES } from './DoseStatusBadge';

const CHECKUP_STATUS_STYLES = {
  done: STATUS_STYLES.done,
  upcoming: STATUS_STYLES.upcoming,
  now: STATUS_STYLES.due,
  unrecorded: STATUS_STYLES.unrecorded,
};

export function CheckupStatusBadge({
  status,
}: {
  status: CheckupStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`vaccines.checkups.statuses.${status}`)}
      {...CHECKUP_STATUS_STYLES[status]}
    />
  );
}
