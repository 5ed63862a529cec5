import notifee, {
  AlarmType,
  EventType,
  TriggerType,
  type Event,
  type TriggerNotification,
} from '@notifee/react-native';

import { createScheduler } from '../../src/adapters/scheduler';
import type { Scheduler } from '../../src/ports/notifications';
import { setPlatform } from './setPlatform';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const NOW = Date.UTC(2027, 0, 9);
const FIRE_AT = Date.UTC(2027, 0, 10);
const notification = {
  id: 'reminder-1',
  title: 'Hana',
  body: 'BCG',
  channel: { id: 'reminders', name: 'Reminders' },
  data: { childId: 'child-1' },
};
const mockedNotifee = jest.mocked(notifee);

let scheduler: Scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  setPlatform('android');
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
  scheduler = createScheduler({ logError: jest.fn() });
});

describe('content', () => {
  test('a scheduled notification uses an inexact alarm', async () => {
    await scheduler.scheduleNotification({ ...notification, fireAt: FIRE_AT });

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminder-1', data: notification.data }),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: FIRE_AT,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  });

  test('the channel is created with a sound', async () => {
    await scheduler.showNotification(notification);

    expect(notifee.createChannel).toHaveBeenCalledWith({
      ...notification.channel,
      sound: 'default',
    });
  });

  test('an Android notification opens the app when pressed', async () => {
    await scheduler.showNotification(notification);

    expect(mockedNotifee.displayNotification.mock.lastCall).toMatchObject([
      { android: { pressAction: { id: 'default' } } },
    ]);
  });

  test.each([
    ['android', 'A &amp; &lt;B><br>C'],
    ['ios', 'A & <B>\nC'],
  ] as const)(
    'markup in the body stays text on %s',
    async (platform, expectedBody) => {
      setPlatform(platform);

      await scheduler.showNotification({ ...notification, body: 'A & <B>\nC' });

      expect(notifee.displayNotification).toHaveBeenCalledWith(
        expect.objectContaining({ body: expectedBody }),
      );
    },
  );

  test('a shown notification is listed by the app’s id', async () => {
    mockedNotifee.getDisplayedNotifications.mockResolvedValueOnce([
      {
        notification,
        trigger: { type: TriggerType.TIMESTAMP, timestamp: NOW },
      },
    ]);

    expect(await scheduler.getShownIds()).toEqual(['reminder-1']);
  });

  test('removing a shown notification cancels the displayed one', async () => {
    await scheduler.removeShownNotification('reminder-1');

    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(
      'reminder-1',
    );
  });

  test('cancelling removes only the trigger', async () => {
    await scheduler.cancelNotification('reminder-1');

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(
      'reminder-1',
    );
  });
});

describe('getPendingIds on Android', () => {
  function createPending(timestamp: number): TriggerNotification {
    return {
      notification,
      trigger: { type: TriggerType.TIMESTAMP, timestamp },
    };
  }

  test('sets a pending alarm again, once per launch', async () => {
    mockedNotifee.getTriggerNotifications.mockResolvedValue([
      createPending(FIRE_AT),
    ]);

    await scheduler.getPendingIds();
    await scheduler.getPendingIds();

    expect(mockedNotifee.createTriggerNotification.mock.calls).toMatchObject([
      [notification, { timestamp: FIRE_AT }],
    ]);
  });

  test('skips an alarm whose time has passed', async () => {
    mockedNotifee.getTriggerNotifications.mockResolvedValue([
      createPending(NOW),
    ]);

    await scheduler.getPendingIds();

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('returns the ids when restoring alarms fails', async () => {
    mockedNotifee.getTriggerNotifications.mockRejectedValueOnce(
      new Error('database is locked'),
    );
    mockedNotifee.getTriggerNotificationIds.mockResolvedValueOnce([
      'reminder-1',
    ]);

    expect(await scheduler.getPendingIds()).toEqual(['reminder-1']);
  });
});

describe('onPress', () => {
  const pressEvent: Event = { type: EventType.PRESS, detail: { notification } };
  const initialNotification = { notification, pressAction: { id: 'default' } };
  const listener = jest.fn();

  function emitForegroundEvent(event: Event): void {
    mockedNotifee.onForegroundEvent.mock.lastCall?.[0](event);
  }

  async function emitBackgroundEvent(event: Event): Promise<void> {
    await mockedNotifee.onBackgroundEvent.mock.lastCall?.[0](event);
  }

  test('reports a press in the foreground', () => {
    scheduler.onPress(listener);

    emitForegroundEvent(pressEvent);

    expect(listener.mock.calls).toEqual([[notification.data]]);
  });

  test('reports a background press that preceded the subscription', async () => {
    await emitBackgroundEvent(pressEvent);

    scheduler.onPress(listener);

    expect(listener.mock.calls).toEqual([[notification.data]]);
  });

  test('reports the press that launched the app', async () => {
    mockedNotifee.getInitialNotification.mockResolvedValue(initialNotification);

    scheduler.onPress(listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual([[notification.data]]);
  });

  test('reports once a press that arrives through two sources', async () => {
    mockedNotifee.getInitialNotification.mockResolvedValue(initialNotification);
    await emitBackgroundEvent(pressEvent);

    scheduler.onPress(listener);
    await jest.runAllTimersAsync();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a press on a new notification that reuses an id', async () => {
    scheduler.onPress(listener);
    emitForegroundEvent(pressEvent);

    await scheduler.showNotification(notification);
    emitForegroundEvent(pressEvent);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('ignores a dismissal', () => {
    scheduler.onPress(listener);

    emitForegroundEvent({ ...pressEvent, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    const unsubscribe = scheduler.onPress(listener);

    unsubscribe();
    emitForegroundEvent(pressEvent);

    expect(listener).not.toHaveBeenCalled();
  });
});
