import { screen } from '@testing-library/react-native';

import { getVisibleTexts, openCitySection } from '../support/cityActions';
import { buildSalon } from '../support/factories';
import { closeApp, launchApp, renderApp } from '../support/renderApp';
import { enterText } from '../support/userActions';

test('acceptance 8: in airplane mode a cached salon is found, under the offline banner', async () => {
  const salons = [
    buildSalon({ name: 'Salon Donguri' }),
    buildSalon({ name: 'Salon Hiyoko' }),
  ];
  const phone = await renderApp({ feed: { salons } });
  await closeApp();
  phone.networkMonitor.setOnline(false);
  await launchApp(phone);

  await openCitySection('Salons');
  await enterText('Search salons', 'hiyoko');

  expect(getVisibleTexts(/^Salon /)).toEqual(['Salon Hiyoko']);
  expect(screen.getByText(/^Offline\. Last updated today/)).toBeOnTheScreen();
});
