import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Badge } from '../../components/Badge';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { getAgeInMonths } from '../../domain/age';
import { countDaysBetween } from '../../domain/calendarDate';
import { getCheckupStatus, type DueNotice } from '../../domain/dueNotices';
import { toDoseReference } from '../../domain/vaccines/doseReference';
import { getDoseStatus } from '../../domain/vaccines/doseStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/slices/clockSlice';
import { profileSelected } from '../../store/slices/usageSlice';
import { CheckupStatusBadge } from '../vaccines/CheckupStatusBadge';
import { DoseStatusBadge } from '../vaccines/DoseStatusBadge';
import { useDoseTexts } from '../vaccines/useDoseTexts';

/** Below this width, in units of scaled text, the title needs the illustration's space. */
const MIN_WIDTH_FOR_ILLUSTRATION = 360;

/** Counts down to a date that is ahead; from that date on, shows the status. */
function NoticeBadge({ notice }: { notice: DueNotice }): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  if (notice.targetDate <= today) {
    return notice.kind === 'vaccine' ? (
      <DoseStatusBadge status={getDoseStatus(notice, today)} />
    ) : (
      <CheckupStatusBadge status={getCheckupStatus(notice, today)} />
    );
  }
  const monthCount = getAgeInMonths(today, notice.targetDate);
  const label =
    monthCount >= 2
      ? t('vaccines.comingUp.inMonths', { monthCount })
      : t('vaccines.comingUp.inDays', {
          count: countDaysBetween(today, notice.targetDate),
        });
  return <Badge tone="info" label={label} />;
}

export function DueNoticeRow({ notice }: { notice: DueNotice }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormatters();
  const { formatDoseTitle } = useDoseTexts();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isVaccine = notice.kind === 'vaccine';

  function openNotice(): void {
    dispatch(profileSelected(notice.child.id));
    if (isVaccine) {
      navigation.navigate('VaccineDetail', { vaccineId: notice.vaccine.id });
    } else {
      navigation.navigate('Tabs', {
        screen: 'Vaccines',
        params: { section: 'checkups' },
      });
    }
  }

  return (
    <ListRow
      leading={
        width / fontScale >= MIN_WIDTH_FOR_ILLUSTRATION && (
          <Illustration
            name={isVaccine ? 'syringe' : 'stethoscope'}
            size={28}
          />
        )
      }
      title={
        isVaccine
          ? formatDoseTitle(toDoseReference(notice))
          : notice.checkup.name
      }
      subtitle={joinParts([
        notice.child.name,
        t('vaccines.comingUp.from', {
          date: formatDate(notice.targetDate, 'short'),
        }),
      ])}
      trailing={<NoticeBadge notice={notice} />}
      onPress={openNotice}
    />
  );
}
