import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/feedback/ToastProvider';
import { useDependencies } from '../ports/dependencies';
import type { CalendarEvent } from '../ports/externalApps';

interface DeviceCalendarState {
  /** True after a refusal, until the permission is granted in the system settings. */
  isDenied: boolean;
  addedKeys: string[];
  /** Adds at most one event per `key`. A failure is shown as a toast; never rejects. */
  addToCalendar: (key: string, event: CalendarEvent) => Promise<void>;
}

export function useDeviceCalendar(): DeviceCalendarState {
  const { t } = useTranslation();
  const { appLifecycle, deviceCalendar, logger, permissions } =
    useDependencies();
  const showToast = useToast();
  const [isDenied, setIsDenied] = useState(false);
  const [addedKeys, setAddedKeys] = useState<string[]>([]);
  // A ref, because the second press of a double tap can precede the next render.
  const requestedKeys = useRef(new Set<string>());

  useEffect(
    () =>
      appLifecycle.onForeground(async () => {
        if (await permissions.isGranted('calendar')) {
          setIsDenied(false);
        }
      }),
    [appLifecycle, permissions],
  );

  /** Returns whether `event` was written. */
  async function writeEvent(event: CalendarEvent): Promise<boolean> {
    try {
      const isGranted = await permissions.requestPermission('calendar');
      setIsDenied(!isGranted);
      if (isGranted) {
        await deviceCalendar.addEvent(event);
      }
      return isGranted;
    } catch (error) {
      logger.logError('failed to add an event to the device calendar', error);
      showToast({ tone: 'error', message: t('city.deviceCalendar.failure') });
      return false;
    }
  }

  async function addToCalendar(
    key: string,
    event: CalendarEvent,
  ): Promise<void> {
    if (requestedKeys.current.has(key)) {
      return;
    }
    requestedKeys.current.add(key);
    if (await writeEvent(event)) {
      setAddedKeys(keys => [...keys, key]);
      showToast({ tone: 'success', message: t('city.deviceCalendar.success') });
    } else {
      requestedKeys.current.delete(key);
    }
  }

  return { isDenied, addedKeys, addToCalendar };
}
