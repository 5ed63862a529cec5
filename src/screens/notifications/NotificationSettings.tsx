import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListGroup } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useWards } from '../../hooks/useWards';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFamily } from '../../store/selectors/profileSelectors';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import { HomeWardRow } from '../common/HomeWardRow';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { ReminderHourRow } from './ReminderHourRow';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatWards } = useWards();
  const settings = useAppSelector(selectSettings);
  const { wards } = useAppSelector(selectFamily);

  return (
    <ScrollContent>
      <NotificationsOffBanner />
      <Section title={t('notifications.settings.forFamily')}>
        <ListGroup>
          <SwitchRow
            icon="bell-ring-outline"
            title={t('notifications.reminders')}
            subtitle={t('notifications.settings.remindersHint')}
            isOn={settings.remindersOn}
            onChange={remindersOn => dispatch(settingsChanged({ remindersOn }))}
          />
          <ReminderHourRow />
        </ListGroup>
      </Section>
      <Section title={t('notifications.settings.fromCity')}>
        <ListGroup>
          <SwitchRow
            icon="bullhorn-outline"
            title={t('notifications.cityNotices')}
            subtitle={t('notifications.settings.cityNoticesHint')}
            isOn={settings.cityNoticesOn}
            onChange={cityNoticesOn =>
              dispatch(settingsChanged({ cityNoticesOn }))
            }
          />
          <SwitchRow
            icon="map-marker-radius-outline"
            title={t('notifications.settings.wardNotices')}
            subtitle={
              wards.length > 0
                ? formatWards(wards)
                : t('notifications.settings.noWard')
            }
            isOn={settings.cityNoticesOn && settings.wardTopicOn}
            isDisabled={!settings.cityNoticesOn}
            onChange={wardTopicOn => dispatch(settingsChanged({ wardTopicOn }))}
          />
          <HomeWardRow />
        </ListGroup>
        <Banner
          tone="info"
          icon="shield-lock-outline"
          message={t('notifications.settings.privacy')}
        />
      </Section>
    </ScrollContent>
  );
}
