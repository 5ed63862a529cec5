import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/layout/TabHeader';
import { getDayPeriod } from '../../domain/dayPeriod';
import { useWards } from '../../hooks/useWards';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectNow, selectToday } from '../../store/slices/clockSlice';
import { selectHomeWard } from '../../store/slices/settingsSlice';
import { NotificationsButton } from './NotificationsButton';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormatters();
  const { getWardName } = useWards();
  const today = useAppSelector(selectToday);
  const dayPeriod = useAppSelector(state => getDayPeriod(selectNow(state)));
  const wardId = useAppSelector(selectHomeWard);
  return (
    <TabHeader
      overline={joinParts([
        formatDate(today, 'long'),
        wardId && getWardName(wardId),
      ])}
      title={t(`home.greetings.${dayPeriod}`)}
    >
      <NotificationsButton />
    </TabHeader>
  );
}
