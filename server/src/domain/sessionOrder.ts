import type { FeedItem } from '../schemas/datasets.js';

export type Session = FeedItem<'salons'>['sessions'][number];

/** Identifies a session within its salon. Keys sort chronologically. */
export function getSessionKey({ date, startTime }: Session): string {
  return `${date} ${startTime}`;
}

export function sortSessions(sessions: Session[]): Session[] {
  return sessions.toSorted((left, right) =>
    getSessionKey(left) < getSessionKey(right) ? -1 : 1,
  );
}
