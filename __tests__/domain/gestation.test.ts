import fc from 'fast-check';

import { addDays } from '../../src/domain/calendarDate';
import { getGestation } from '../../src/domain/gestation';

test('the due date is week 40, day 0', () => {
  expect(getGestation('2027-06-01', '2027-06-01')).toEqual({
    week: 40,
    day: 0,
  });
});

test('a due date 300 days ahead is week 0, not a negative week', () => {
  expect(getGestation(addDays('2027-01-01', 300), '2027-01-01')).toEqual({
    week: 0,
    day: 0,
  });
});

test('the week counts from 280 days before the due date', () => {
  fc.assert(
    fc.property(
      fc.nat(1500),
      fc.nat(43),
      fc.nat(6),
      (startOffset, week, day) => {
        const startDate = addDays('2024-01-01', startOffset);
        expect(
          getGestation(
            addDays(startDate, 280),
            addDays(startDate, week * 7 + day),
          ),
        ).toEqual({ week, day });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
