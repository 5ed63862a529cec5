import fc from 'fast-check';

import {
  convertTypedGrams,
  parseMeasurement,
} from '../../src/domain/measurements';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

function parseWeight(text: string) {
  return parseMeasurement(text, 'childWeightKg');
}

test.each(['7.5', '7,5', '７．５', '７，５', ' 7.5 ', '7.50'])(
  '%j means 7.5',
  text => {
    expect(parseWeight(text)).toEqual({ status: 'valid', value: 7.5 });
  },
);

test('blank text is an absent value', () => {
  expect(parseWeight(' ')).toEqual({ status: 'valid', value: undefined });
});

test.each([
  ['7abc', 'malformed'],
  ['1e1', 'malformed'],
  ['-7', 'malformed'],
  ['7.5.1', 'malformed'],
  ['7.55', 'tooPrecise'],
  ['0.4', 'outOfRange'],
  ['40.1', 'outOfRange'],
])('%j is refused as %s', (text, expectedStatus) => {
  expect(parseWeight(text)).toEqual({ status: expectedStatus });
});

test('every weight in range survives being typed', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 5, max: 400 }),
      fc.constantFrom('.', ',', '．'),
      (tenths, separator) => {
        const text = `${Math.floor(tenths / 10)}${separator}${tenths % 10}`;
        expect(parseWeight(text)).toEqual({
          status: 'valid',
          value: tenths / 10,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('text that contains a letter is never accepted', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d.]{0,3}[a-z][\d.]{0,3}$/), text => {
      expect(parseWeight(text)).toEqual({ status: 'malformed' });
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['3050', 3.1],
  ['２９４０', 2.9],
  ['10200', 10.2],
])('%j grams are %d kg', (text, expectedKg) => {
  expect(convertTypedGrams(text)).toBe(expectedKg);
});

test.each(['55', '625', '3.05', '99999'])('%j is not read as grams', text => {
  expect(convertTypedGrams(text)).toBeUndefined();
});
