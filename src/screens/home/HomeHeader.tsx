import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/layout/TabHeader';
import { getDayPeriod } from '../../domain/dayPeriod';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWards } from '../../hooks/useWards';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectNow, selectToday } from '../../store/slices/clockSlice';
import { selectHomeWard } from '../../store/slices/settingsSlice';
import { NotificationsButton } from './NotificationsButton';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormatters();
  const navigation = useAppNavigation();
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
      <IconButton
        icon="cog-outline"
        accessibilityLabel={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
}
