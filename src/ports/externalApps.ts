import type { CalendarDate, Timestamp } from '../types/common';

export type CalendarEventTime =
  | { isAllDay: false; start: Timestamp; end: Timestamp }
  | { isAllDay: true; firstDate: CalendarDate; lastDate: CalendarDate };

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  time: CalendarEventTime;
}

export interface DeviceCalendar {
  /** Needs the calendar permission. Rejects when no calendar is writable. */
  addEvent(event: CalendarEvent): Promise<void>;
}

export type ShareResult = 'shared' | 'cancelled';

export interface ShareSheet {
  shareText(text: string): Promise<ShareResult>;
  /** `path` must be inside `FileSystem.temporaryDirectory`. */
  shareFile(path: string, mimeType: string): Promise<ShareResult>;
}

export interface LinkOpener {
  /** Returns false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
}
