import { Linking } from 'react-native';

import { linkOpener } from '../../src/adapters/linkOpener';

test('an opened URL gives true', async () => {
  expect(await linkOpener.openUrl('https://example.org')).toBe(true);
});

describe('when openURL rejects', () => {
  beforeEach(() => {
    jest
      .mocked(Linking.openURL)
      .mockRejectedValueOnce(new Error('Unable to open URL'));
  });

  test('a URL without a handler gives false', async () => {
    expect(await linkOpener.openUrl('geo:43,141')).toBe(false);
  });

  test('a cancelled call is not a failure', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(true);

    expect(await linkOpener.openUrl('tel:0110000000')).toBe(true);
  });

  test('a call on a device without telephony gives false', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);

    expect(await linkOpener.openUrl('tel:0110000000')).toBe(false);
  });
});
