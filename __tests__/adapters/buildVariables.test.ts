import {
  parseDebugVariables,
  parseReleaseVariables,
} from '../../src/adapters/buildVariables';

const variables = {
  SERVER_URL: 'https://enaga.example.org',
  CITY_NAME_JA: '焼津市',
  CITY_NAME_EN: 'Yaizu',
  CITY_UTC_OFFSET_MINUTES: '540',
};

describe('parseReleaseVariables', () => {
  test('converts the UTC offset to a number', () => {
    expect(parseReleaseVariables(variables)).toEqual({
      ...variables,
      CITY_UTC_OFFSET_MINUTES: 540,
    });
  });

  test('treats an empty Maps key as absent', () => {
    const parsed = parseReleaseVariables({
      ...variables,
      GOOGLE_MAPS_API_KEY: '',
    });

    expect(parsed.GOOGLE_MAPS_API_KEY).toBeUndefined();
  });

  test.each(Object.keys(variables))('names a missing %s', name => {
    expect(() => parseReleaseVariables({ ...variables, [name]: '' })).toThrow(
      `${name} is not set; expected`,
    );
  });

  test.each([
    ['SERVER_URL', 'http://enaga.example.org'],
    ['SERVER_URL', 'https://'],
    ['CITY_UTC_OFFSET_MINUTES', '+09:00'],
    ['CITY_UTC_OFFSET_MINUTES', '900'],
  ])('refuses %s=%s', (name, value) => {
    expect(() =>
      parseReleaseVariables({ ...variables, [name]: value }),
    ).toThrow(`${name} is ${value}; expected`);
  });
});

describe('parseDebugVariables', () => {
  const defaultServerUrl = 'http://localhost:3000';

  test('needs no variables', () => {
    expect(parseDebugVariables({}, defaultServerUrl)).toEqual({
      SERVER_URL: defaultServerUrl,
      CITY_NAME_JA: '札幌市',
      CITY_NAME_EN: 'Sapporo',
      CITY_UTC_OFFSET_MINUTES: 540,
    });
  });

  test('accepts an HTTP server', () => {
    const parsed = parseDebugVariables(
      { SERVER_URL: 'http://laptop.local:3000' },
      defaultServerUrl,
    );

    expect(parsed.SERVER_URL).toBe('http://laptop.local:3000');
  });
});
