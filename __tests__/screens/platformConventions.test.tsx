import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, ScrollView } from 'react-native';

import { buildSystem } from '../support/factories';
import { flushUpdates, renderApp } from '../support/renderApp';
import { pressButton, pressTab } from '../support/userActions';

async function openCityTab() {
  const phone = await renderApp({ feed: { systems: [buildSystem()] } });
  await pressTab('City');
  return phone;
}

function querySheetTitle() {
  return screen.queryByRole('heading', {
    name: 'Purpose',
    includeHiddenElements: true,
  });
}

beforeEach(() => jest.clearAllMocks());

test.each(['Home', 'City', 'Vaccines'])(
  'pressing the selected %s tab scrolls to the top',
  async tabName => {
    await openCityTab();
    await pressTab(tabName);
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressTab(tabName);

    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(
        expect.objectContaining({ y: 0 }),
      ),
    );
  },
);

test('opening a sheet dismisses the keyboard', async () => {
  await openCityTab();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Purpose');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('VoiceOver’s escape gesture closes a sheet', async () => {
  await openCityTab();
  await pressButton('Purpose');

  fireEvent(
    screen.getByRole('heading', { name: 'Purpose' }),
    'accessibilityEscape',
  );
  await flushUpdates();

  expect(querySheetTitle()).toBeNull();
});

test('a notification that opens another screen closes a sheet', async () => {
  const phone = await openCityTab();
  await pressButton('Purpose');

  phone.scheduler.pressNotification({ kind: 'notice', itemId: 'notice-1' });
  await flushUpdates();

  expect(querySheetTitle()).toBeNull();
});

test('a refused save is announced to screen readers', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButton('Add child');

  await pressButton('Save');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Please check the fields marked in red.',
    ),
  );
});
