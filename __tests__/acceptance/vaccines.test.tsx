import { screen, waitFor } from '@testing-library/react-native';

import { addDays, addMonths } from '../../src/domain/calendarDate';
import type { Vaccine } from '../../src/types/feed';
import { buildChild, TODAY } from '../support/factories';
import { renderApp, type TestPhone } from '../support/renderApp';
import {
  enterText,
  pickDate,
  pressButton,
  pressTab,
} from '../support/userActions';

function getPendingBodies({ scheduler }: TestPhone) {
  return [...scheduler.pending.values()].map(({ body }) => body).join('\n');
}

test('acceptance 2: a child born 4 months ago has an age on Home and dose states in Vaccines', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButton('Add child');
  await enterText('Name or nickname', 'Hana');
  await pickDate(/^Birth date/, addMonths(TODAY, -4));
  await pressButton('Save');
  await pressButton('Not now');
  expect(await screen.findByText('0 y 4 m 0 d')).toBeOnTheScreen();

  await pressTab('Vaccines');
  await pressButton(/^5-in-1/);
  expect(
    screen.getAllByText(/^(Due|Upcoming)$/).map(badge => badge.props.children),
  ).toEqual(['Due', 'Due', 'Due', 'Upcoming']);
});

test('acceptance 3: recording a due dose shows it as done and removes its reminder', async () => {
  const vaccine: Vaccine = {
    id: 'hib',
    name: 'Hib',
    category: 'routine',
    overview: 'Protects against meningitis.',
    doses: [{ index: 1, minAgeDays: 60, recAgeDays: 90, maxAgeDays: 364 }],
  };
  const phone = await renderApp({
    feed: { vaccines: [vaccine] },
    records: { profile: [buildChild({ birthDate: addDays(TODAY, -70) })] },
  });
  await pressTab('Vaccines');
  expect(screen.getByLabelText('Dose 1: Due')).toBeOnTheScreen();
  await waitFor(() => expect(getPendingBodies(phone)).toContain('Hib'));

  await pressButton('Record date: Hib');
  await pressButton('Save');

  expect(await screen.findByLabelText('Dose 1: Done')).toBeOnTheScreen();
  await waitFor(() => expect(getPendingBodies(phone)).not.toContain('Hib'));
  expect(getPendingBodies(phone)).toContain('4-month checkup');
});
