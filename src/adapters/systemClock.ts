import { MINUTE_MS } from '../domain/calendarDate';
import type { Clock } from '../ports/system';

function getDelayToNextMinute(): number {
  return MINUTE_MS - (Date.now() % MINUTE_MS);
}

export const systemClock: Clock = {
  getNow: () => Date.now(),

  onMinute(listener) {
    // An interval would lose its alignment whenever the app is suspended.
    function handleTimeout(): void {
      timer = setTimeout(handleTimeout, getDelayToNextMinute());
      listener();
    }
    let timer = setTimeout(handleTimeout, getDelayToNextMinute());
    return () => clearTimeout(timer);
  },
};
