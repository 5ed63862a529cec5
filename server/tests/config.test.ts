import { expect, test } from 'vitest';

import { loadConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://localhost/enaga';

test('needs only DATABASE_URL', () => {
  expect(loadConfig({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    port: 3000,
    trustProxy: 0,
    logLevel: 'info',
    cityUtcOffsetMinutes: 540,
  });
});

test('treats an empty variable as unset', () => {
  expect(loadConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://localhost/enaga'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'loud'],
  ['TRUST_PROXY', 'nginx'],
  ['CITY_UTC_OFFSET_MINUTES', '+09:00'],
])('names %s when it is "%s"', (variable, value) => {
  expect(() => loadConfig({ DATABASE_URL, [variable]: value })).toThrow(
    `invalid configuration: ${variable}`,
  );
});

test.each([
  ['2', 2],
  ['true', 1],
  ['false', 0],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('reads TRUST_PROXY=%s', (value, expected) => {
  expect(loadConfig({ DATABASE_URL, TRUST_PROXY: value }).trustProxy).toEqual(
    expected,
  );
});
