import { screen } from '@testing-library/react-native';

import { relaunchApp, renderApp } from '../support/renderApp';
import { pressButton, pressRadio } from '../support/userActions';

test('a picked language replaces the phone’s, also after a relaunch', async () => {
  const phone = await renderApp();
  await pressButton('Settings');
  await pressButton('Language');
  await pressRadio('日本語');
  await relaunchApp(phone);
  expect(screen.getByRole('button', { name: '設定' })).toBeOnTheScreen();
});

test('the language can follow the phone again', async () => {
  await renderApp({ settings: { language: 'ja' } });
  await pressButton('設定');
  await pressButton(/言語/);
  await pressRadio('端末と同じ');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('Notifications opens on its switches', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Notifications');
  expect(screen.getByRole('switch', { name: /^Reminders/ })).toBeOnTheScreen();
});

test('About names the configured version and city', async () => {
  const { config } = await renderApp();
  await pressButton('Settings');
  await pressButton('About Enaga');
  expect(screen.getByText(config.appVersion)).toBeOnTheScreen();
  expect(screen.getByText(config.cityName.en)).toBeOnTheScreen();
});

test('About leads to the text of a licence', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('About Enaga');
  await pressButton('Licences');
  await pressButton('M PLUS Rounded 1c');
  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});
