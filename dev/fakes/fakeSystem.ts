import type {
  AppLifecycle,
  Clock,
  Logger,
  NetworkMonitor,
} from '../../src/ports/system';
import type { Timestamp } from '../../src/types/common';
import { createEmitter } from './createEmitter';

export interface FakeClock extends Clock {
  /** Moves the clock and reports a minute tick. */
  setNow(now: Timestamp): void;
}

export function createFakeClock(initialNow: Timestamp): FakeClock {
  const ticks = createEmitter();
  let currentNow = initialNow;
  return {
    getNow: () => currentNow,
    onMinute: ticks.addListener,
    setNow(now) {
      currentNow = now;
      ticks.emitValue();
    },
  };
}

export interface FakeLogger extends Logger {
  messages: string[];
}

export function createFakeLogger(): FakeLogger {
  const messages: string[] = [];
  return { messages, logError: message => messages.push(message) };
}

export interface FakeAppLifecycle extends AppLifecycle {
  enterForeground(): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const foregrounds = createEmitter();
  return {
    onForeground: foregrounds.addListener,
    enterForeground: foregrounds.emitValue,
  };
}

export interface FakeNetworkMonitor extends NetworkMonitor {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    isOnline: () => isCurrentlyOnline,
    onChange(listener) {
      listener(isCurrentlyOnline);
      return changes.addListener(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      changes.emitValue(isOnline);
    },
  };
}
