import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/layout/TabHeader';
import { getDayPeriod } from '../../domain/dayPeriod';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWards } from '../../hooks/useWards';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectFamily } from '../../store/selectors/profileSelectors';
import { selectNow, selectToday } from '../../store/slices/clockSlice';
import { NotificationsButton } from './NotificationsButton';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormatters();
  const navigation = useAppNavigation();
  const { formatWards, wardOptions } = useWards();
  const today = useAppSelector(selectToday);
  const dayPeriod = useAppSelector(state => getDayPeriod(selectNow(state)));
  const { wards } = useAppSelector(selectFamily);
  return (
    <TabHeader
      overline={joinParts([
        formatDate(today, 'long'),
        wards.length > 0 && wardOptions.length > 0
          ? formatWards(wards)
          : undefined,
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
