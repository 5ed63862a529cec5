import { screen } from '@testing-library/react-native';

import { buildSystem } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressTab, selectFilter } from '../support/userActions';

test('acceptance 6: an age band and a ward leave the systems of that band in that ward or citywide', async () => {
  const systems = [
    buildSystem({ title: 'System: toddlers, citywide', ageBands: ['1-2'] }),
    buildSystem({
      title: 'System: toddlers, Kita',
      ageBands: ['0', '1-2'],
      wards: ['kita'],
    }),
    buildSystem({
      title: 'System: toddlers, Chuo',
      ageBands: ['1-2'],
      wards: ['chuo'],
    }),
    buildSystem({
      title: 'System: babies, Kita',
      ageBands: ['0'],
      wards: ['kita'],
    }),
  ];
  await renderApp({ feed: { systems } });
  await pressTab('City');

  await selectFilter('Age', 'Ages 1–2');
  await selectFilter('Ward', 'Kita');

  expect(screen.getAllByText(/^System:/)).toHaveLength(2);
  expect(screen.getByText('System: toddlers, citywide')).toBeOnTheScreen();
  expect(screen.getByText('System: toddlers, Kita')).toBeOnTheScreen();
});
