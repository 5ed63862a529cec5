import Share from 'react-native-share';

import { shareSheet } from '../../src/adapters/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('a file is shared by its URI and MIME type', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });

  await shareSheet.shareFile('/tmp/export.zip', 'application/zip');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///tmp/export.zip',
    type: 'application/zip',
    failOnCancel: false,
  });
});

test.each([
  [true, 'shared'],
  [false, 'cancelled'],
])('success %s gives %s', async (success, expectedResult) => {
  jest.mocked(Share.open).mockResolvedValue({ success, message: '' });

  expect(await shareSheet.shareText('Storytime')).toBe(expectedResult);
});
