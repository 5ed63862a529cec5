import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SelectSheet } from '../../components/SelectSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useWards } from '../../hooks/useWards';
import { formatHour } from '../../i18n/reminderTexts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFamily } from '../../store/selectors/profileSelectors';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import { HomeWardRow } from '../shared/HomeWardRow';
import { NotificationsOffBanner } from './NotificationsOffBanner';

/** From 5:00 to 23:00. */
const HOUR_OPTIONS = Array.from({ length: 19 }, (_, index) => index + 5).map(
  hour => ({ value: hour, label: formatHour(hour) }),
);

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatWards } = useWards();
  const settings = useAppSelector(selectSettings);
  const { wards } = useAppSelector(selectFamily);
  const [isChoosingHour, setIsChoosingHour] = useState(false);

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
          <ListRow
            icon="clock-outline"
            title={t('notifications.settings.reminderTime')}
            value={formatHour(settings.reminderHour)}
            onPress={() => setIsChoosingHour(true)}
          />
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
      {isChoosingHour && (
        <SelectSheet
          title={t('notifications.settings.reminderTime')}
          options={HOUR_OPTIONS}
          value={settings.reminderHour}
          onChange={reminderHour => dispatch(settingsChanged({ reminderHour }))}
          onClose={() => setIsChoosingHour(false)}
        />
      )}
    </ScrollContent>
  );
}
