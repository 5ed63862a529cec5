import { systemClock } from '../../src/adapters/systemClock';

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-09T10:00:45Z') }),
);

test('onMinute fires at the start of each minute', () => {
  const times: number[] = [];
  systemClock.onMinute(() => times.push(systemClock.getNow()));

  jest.advanceTimersByTime(90_000);

  expect(times).toEqual([
    Date.parse('2027-01-09T10:01Z'),
    Date.parse('2027-01-09T10:02Z'),
  ]);
});

test('a listener can unsubscribe itself', () => {
  const listener = jest.fn((): void => unsubscribe());
  const unsubscribe = systemClock.onMinute(listener);

  jest.advanceTimersByTime(180_000);

  expect(listener).toHaveBeenCalledTimes(1);
});
