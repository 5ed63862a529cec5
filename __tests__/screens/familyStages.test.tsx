import { screen } from '@testing-library/react-native';

import { addDays, addMonths } from '../../src/domain/calendarDate';
import { buildChild, buildPregnancy, TODAY } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { readStoredRecords } from '../support/storedData';
import { pickDate, pressButton, pressTab } from '../support/userActions';

describe('Home', () => {
  test('marks the due date', async () => {
    await renderApp({
      records: { profile: [buildPregnancy({ dueDate: TODAY })] },
    });
    expect(screen.getByText('Due today')).toBeOnTheScreen();
  });

  test.each([
    { ageMonths: 0, expectedCount: 0 },
    { ageMonths: 12, expectedCount: 1 },
    { ageMonths: 13, expectedCount: 0 },
  ])(
    'shows $expectedCount birthday greetings at $ageMonths months',
    async ({ ageMonths, expectedCount }) => {
      const birthDate = addMonths(TODAY, -ageMonths);
      await renderApp({ records: { profile: [buildChild({ birthDate })] } });
      expect(screen.queryAllByText('Happy birthday!')).toHaveLength(
        expectedCount,
      );
    },
  );

  test('names a ward that only a profile has', async () => {
    await renderApp({ records: { profile: [buildChild({ ward: 'kita' })] } });
    expect(await screen.findByText(/ · Kita$/)).toBeOnTheScreen();
  });
});

describe('Add child', () => {
  async function openDuringPregnancy(daysToDueDate: number) {
    const pregnancy = buildPregnancy({
      dueDate: addDays(TODAY, daysToDueDate),
    });
    const phone = await renderApp({ records: { profile: [pregnancy] } });
    await pressTab('Vaccines');
    await pressButton('Add your child');
    return { phone, pregnancy };
  }

  test('converts a pregnancy whose baby came before the due date', async () => {
    const { phone, pregnancy } = await openDuringPregnancy(10);
    await pressButton('The baby is here');
    await pickDate(/^Birth date/, TODAY);
    await pressButton('Save');
    expect((await readStoredRecords(phone)).profile).toMatchObject([
      { id: pregnancy.id, kind: 'child' },
    ]);
  });

  test('does not offer the birth early in a pregnancy', async () => {
    await openDuringPregnancy(200);
    await screen.findByLabelText('Name or nickname');
    expect(screen.queryByText('The baby is here')).toBeNull();
  });

  test('shows that the ward in Settings applies', async () => {
    await renderApp({ isFirstLaunch: true, settings: { ward: 'kita' } });
    await pressButton('Add child');
    expect(await screen.findByText('Your ward (Kita)')).toBeOnTheScreen();
  });
});
