import { screen } from '@testing-library/react-native';

import { buildChild } from '../support/factories';
import { readStoredRecords } from '../support/storedData';
import {
  pickDate,
  pressButton,
  pressCheckbox,
  pressTab,
} from '../support/userActions';
import { openVaccines } from '../support/vaccineScreens';

const PRESCHOOLER = buildChild({ birthDate: '2022-09-03' });
const HANDBOOK_SUGGESTION = 'Copy from the handbook';

async function fillFirstVisit() {
  const phone = await openVaccines({ profile: [PRESCHOOLER] });
  await pressButton(HANDBOOK_SUGGESTION);
  await pickDate(/^Date:/, '2022-11-10');
  await pressCheckbox('Hepatitis B, dose 1');
  return phone;
}

async function acceptSuggestedDate() {
  await pressButton('Date: Choose a date');
  await pressButton('Done');
}

describe('the handbook suggestion', () => {
  test('is absent for a newborn', async () => {
    await openVaccines({ profile: [buildChild({ birthDate: '2027-01-01' })] });
    await screen.findByText('Nothing is due now');
    expect(screen.queryByText(HANDBOOK_SUGGESTION)).toBeNull();
  });

  test('is removed by the first record', async () => {
    await fillFirstVisit();
    await pressButton('Save 1 dose');
    await screen.findByText(/^1 of \d+ routine doses done$/);
    expect(screen.queryByText(HANDBOOK_SUGGESTION)).toBeNull();
  });
});

describe('past visits', () => {
  test('the next visit’s date picker opens at the next recommended date', async () => {
    const phone = await fillFirstVisit();
    await pressButton('Save and add next visit');
    await acceptSuggestedDate();
    await pressCheckbox('Pneumococcal, dose 1');
    await pressButton('Save 1 dose');
    const { vaccinationRecord } = await readStoredRecords(phone);
    expect(vaccinationRecord.map(({ date }) => date).sort()).toEqual([
      '2022-11-10',
      '2022-12-02',
    ]);
  });

  test('a failed write keeps the visit open', async () => {
    const phone = await fillFirstVisit();
    jest
      .spyOn(phone.databases.records, 'setMany')
      .mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Save and add next visit');
    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(
      screen.getByRole('checkbox', { name: 'Hepatitis B, dose 1' }),
    ).toBeChecked();
  });

  test('today’s visit offers no next visit', async () => {
    await openVaccines();
    await pressButton('Record a visit');
    await pressCheckbox('Hepatitis B, dose 1');
    expect(screen.queryByText('Save and add next visit')).toBeNull();
  });
});

describe('a checkup that is long past', () => {
  async function openCheckup() {
    const phone = await openVaccines({ profile: [PRESCHOOLER] });
    await pressTab('Checkups');
    await pressButton('Record date: 4-month checkup');
    return phone;
  }

  test('is not dated today by default', async () => {
    await openCheckup();
    await pressButton('Save');
    expect(await screen.findByText('Choose a date.')).toBeOnTheScreen();
  });

  test('opens the date picker at the checkup’s age', async () => {
    const phone = await openCheckup();
    await acceptSuggestedDate();
    await pressButton('Save');
    expect((await readStoredRecords(phone)).checkupRecord).toMatchObject([
      { date: '2023-01-03' },
    ]);
  });
});
