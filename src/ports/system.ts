import type { Language, Timestamp, Unsubscribe } from '../types/common';

export interface Clock {
  getNow(): Timestamp;
  /** Calls `listener` at the start of each minute while the app is running. */
  onMinute(listener: () => void): Unsubscribe;
}

export interface Logger {
  /** `message` must hold no personal data. */
  logError(message: string, cause?: unknown): void;
}

export interface AppLifecycle {
  /** Calls `listener` each time the app returns from the background. */
  onForeground(listener: () => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** Returns the supported language that best matches the phone's settings. */
  getLanguage(): Language;
}
