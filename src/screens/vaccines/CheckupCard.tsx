import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import type { ScheduledCheckup } from '../../domain/checkups';
import { getCheckupStatus } from '../../domain/dueNotices';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/slices/clockSlice';
import type { Checkup } from '../../types/feed';
import { ActionRow } from './ActionRow';
import { CheckupStatusBadge } from './CheckupStatusBadge';
import { RecordButton } from './RecordButton';
import { TitleRow } from './TitleRow';
import { useAgeTexts } from './useAgeTexts';

function Description({ checkup }: { checkup: Checkup }): ReactElement {
  return (
    <AppText variant="bodySmall" color="textSecondary">
      {checkup.description}
    </AppText>
  );
}

/** A checkup as a family without a child sees it. */
export function CheckupOverviewCard({
  checkup,
}: {
  checkup: Checkup;
}): ReactElement {
  const { formatMonths } = useAgeTexts();
  return (
    <Card>
      <TitleRow title={checkup.name}>
        <Badge tone="info" label={formatMonths(checkup.ageMonths)} />
      </TitleRow>
      <Description checkup={checkup} />
    </Card>
  );
}

interface CheckupCardProps {
  childId: string;
  scheduled: ScheduledCheckup;
}

export function CheckupCard({
  childId,
  scheduled,
}: CheckupCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const status = getCheckupStatus(scheduled, useAppSelector(selectToday));
  const { checkup, record, targetDate } = scheduled;
  return (
    <Card>
      <TitleRow title={checkup.name}>
        <CheckupStatusBadge status={status} />
      </TitleRow>
      {!record && <Description checkup={checkup} />}
      <ActionRow
        button={
          <RecordButton
            title={checkup.name}
            hasRecord={record !== undefined}
            isDueNow={status === 'now'}
            onPress={() =>
              navigation.navigate('CheckupEditor', {
                childId,
                checkupId: checkup.id,
              })
            }
          />
        }
      >
        <AppText variant="label">
          {t(record ? 'vaccines.checkups.attended' : 'vaccines.checkups.from', {
            date: formatDate(record?.date ?? targetDate, 'short'),
          })}
        </AppText>
      </ActionRow>
    </Card>
  );
}
