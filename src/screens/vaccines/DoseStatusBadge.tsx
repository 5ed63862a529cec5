import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import {
  getDoseStatus,
  type DoseStatus,
} from '../../domain/vaccines/doseStatus';
import type { ScheduledDose } from '../../domain/vaccines/schedule';
import type { Tone } from '../../theme/colors';
import type { CalendarDate } from '../../types/common';

export type DisplayStatus = DoseStatus | 'notNeeded';

export const STATUS_STYLES: Record<
  DisplayStatus,
  { tone: Tone; icon?: IconName }
> = {
  done: { tone: 'success', icon: 'check' },
  due: { tone: 'warning', icon: 'clock-outline' },
  overdue: { tone: 'error', icon: 'alert-circle-outline' },
  beforeEarliestDate: { tone: 'info', icon: 'timer-sand' },
  beforeTargetDate: { tone: 'info' },
  outOfSeason: { tone: 'info' },
  upcoming: { tone: 'info' },
  unrecorded: { tone: 'neutral' },
  periodEnded: { tone: 'neutral' },
  notNeeded: { tone: 'neutral' },
};

export function getDisplayStatus(
  dose: ScheduledDose,
  isExempt: boolean,
  today: CalendarDate,
): DisplayStatus {
  return isExempt && !dose.record ? 'notNeeded' : getDoseStatus(dose, today);
}

export function DoseStatusBadge({
  status,
}: {
  status: DisplayStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`vaccines.statuses.${status}`)}
      {...STATUS_STYLES[status]}
    />
  );
}
