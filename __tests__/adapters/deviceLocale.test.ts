import { findBestLanguageTag } from 'react-native-localize';

import { deviceLocale } from '../../src/adapters/deviceLocale';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

test('a Japanese phone gives Japanese', () => {
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValue({ languageTag: 'ja', isRTL: false });

  expect(deviceLocale.getLanguage()).toBe('ja');
});

test('an unsupported language gives English', () => {
  jest.mocked(findBestLanguageTag).mockReturnValue(undefined);

  expect(deviceLocale.getLanguage()).toBe('en');
});
