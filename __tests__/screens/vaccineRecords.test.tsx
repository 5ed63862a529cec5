import { fireEvent, screen } from '@testing-library/react-native';

import { buildVaccinationRecord } from '../support/factories';
import { flushUpdates, type TestPhone } from '../support/renderApp';
import { readStoredRecords } from '../support/storedData';
import {
  enterText,
  pickDate,
  pressButton,
  pressCheckbox,
  pressTab,
} from '../support/userActions';
import { BABY, openVaccines } from '../support/vaccineScreens';

const FIRST_DOSE = buildVaccinationRecord(BABY.id, { date: '2026-12-28' });

async function readVaccinations(phone: TestPhone) {
  return (await readStoredRecords(phone)).vaccinationRecord;
}

async function saveWithDate(date: string) {
  await pickDate(/^Date:/, date);
  await pressButton(/^Save/);
}

describe('recording a dose', () => {
  async function saveEarlySecondDose() {
    const phone = await openVaccines({ vaccinationRecord: [FIRST_DOSE] });
    await pressButton('Record date: 5-in-1, dose 2');
    await pressButton('Save');
    await screen.findByText('Earlier than recommended; save anyway?');
    return phone;
  }

  test('an early date is saved once confirmed', async () => {
    const phone = await saveEarlySecondDose();
    await pressButton('Save anyway');
    expect(await readVaccinations(phone)).toContainEqual(
      expect.objectContaining({ doseIndex: 2, date: '2027-01-12' }),
    );
  });

  test('an early date is not saved when the question is cancelled', async () => {
    const phone = await saveEarlySecondDose();
    await pressButton('Cancel');
    expect(await readVaccinations(phone)).toEqual([FIRST_DOSE]);
  });

  test.each([
    ['2026-10-02', 'The date can’t be before the birth date, 3 October 2026.'],
    ['2027-01-13', 'The date can’t be in the future.'],
  ])('refuses the date %s', async (date, expectedMessage) => {
    const phone = await openVaccines();
    await pressButton('Record date: BCG');
    await saveWithDate(date);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readVaccinations(phone)).toEqual([]);
  });

  test('a double tap on Save creates one record', async () => {
    const phone = await openVaccines();
    await pressButton('Record date: BCG');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(await readVaccinations(phone)).toHaveLength(1);
  });
});

describe('a recorded dose', () => {
  async function openRecord() {
    const phone = await openVaccines({ vaccinationRecord: [FIRST_DOSE] });
    await pressButton(/^5-in-1/);
    await pressButton('Edit: 5-in-1, dose 1');
    return phone;
  }

  test('stays one record after an edit', async () => {
    const phone = await openRecord();
    await saveWithDate('2026-12-05');
    expect(await readVaccinations(phone)).toEqual([
      { ...FIRST_DOSE, date: '2026-12-05' },
    ]);
  });

  test('moves the next dose’s earliest date when its date changes', async () => {
    await openRecord();
    await saveWithDate('2027-01-05');
    expect(await screen.findByText('Due from 26 Jan')).toBeOnTheScreen();
  });

  test('can be recorded again after its deletion', async () => {
    await openRecord();
    await pressButton('Delete record');
    await pressButton('Delete');
    expect(
      await screen.findByRole('button', {
        name: 'Record date: 5-in-1, dose 1',
      }),
    ).toBeOnTheScreen();
  });
});

describe('Record a visit', () => {
  async function openVisit() {
    const phone = await openVaccines();
    await pressButton('Record a visit');
    return phone;
  }

  test('a four-dose visit takes at most 7 taps from Home, besides the date', async () => {
    const pressSpy = jest.spyOn(fireEvent, 'press');
    const phone = await openVisit();
    const tapCountBeforeDate = pressSpy.mock.calls.length;
    await pickDate(/^Date:/, '2026-12-05');
    pressSpy.mockClear();
    const vaccineNames = [
      'Rotavirus (RV1)',
      'Hepatitis B',
      'Pneumococcal',
      '5-in-1',
    ];
    for (const name of vaccineNames) {
      await pressCheckbox(`${name}, dose 1`);
    }
    await pressButton('Save 4 doses');

    expect(await readVaccinations(phone)).toMatchObject(
      vaccineNames.map(vaccineName => ({
        vaccineName,
        doseIndex: 1,
        date: '2026-12-05',
      })),
    );
    expect(tapCountBeforeDate + pressSpy.mock.calls.length).toBe(7);
    pressSpy.mockRestore();
  });

  test('choosing one rotavirus product clears the other', async () => {
    await openVisit();
    await pressCheckbox('Rotavirus (RV1), dose 1');
    await pressCheckbox('Rotavirus (RV5), dose 1');
    expect(
      screen.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName('Rotavirus (RV5), dose 1');
  });

  test('needs at least one dose', async () => {
    await openVisit();
    await pressButton('Save');
    expect(screen.getByText('Choose at least one dose.')).toBeOnTheScreen();
  });

  test('asks only about the doses that are early', async () => {
    await openVisit();
    await pressCheckbox('Hepatitis B, dose 1');
    await pressCheckbox('5-in-1, dose 1');
    await saveWithDate('2026-11-01');
    expect(screen.getByText(/ is due from /)).toHaveTextContent(
      /^5-in-1, dose 1 is due from 4 Dec 2026\.[^,]*$/,
    );
  });

  test('a failed write keeps the chosen doses', async () => {
    const phone = await openVisit();
    jest
      .spyOn(phone.databases.records, 'setMany')
      .mockRejectedValue(new Error('disk full'));
    await pressCheckbox('BCG');
    await pressButton('Save 1 dose');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'BCG' })).toBeChecked();
  });
});

describe('another vaccination', () => {
  async function saveOtherVaccination(name: string) {
    await pressButton(/^Add another vaccination/);
    await enterText('Vaccine name', name);
    await pressButton('Save');
  }

  test('can be recorded twice under one name', async () => {
    await openVaccines();
    await pressTab('Voluntary');
    await saveOtherVaccination('Hepatitis A');
    await saveOtherVaccination('Hepatitis A');
    expect(await screen.findAllByText('Hepatitis A')).toHaveLength(2);
  });

  test.each([
    [' ', 'Enter the vaccine’s name.'],
    ['あ'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses the name %j', async (name, expectedMessage) => {
    await openVaccines();
    await pressButton('History');
    await saveOtherVaccination(name);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('history', () => {
  const unlistedDose = {
    ...FIRST_DOSE,
    id: 'unlisted-dose',
    doseIndex: 9,
    date: '2027-01-04',
  };
  const unlistedVaccine = {
    ...FIRST_DOSE,
    vaccineId: 'dpt_ipv',
    vaccineName: '4-in-1',
  };

  async function openHistory() {
    const phone = await openVaccines({
      vaccinationRecord: [unlistedVaccine, unlistedDose],
      checkupRecord: [
        {
          id: 'checkup',
          childId: BABY.id,
          checkupId: 'checkup_1m',
          checkupName: '1-month checkup',
          date: '2026-11-04',
        },
      ],
    });
    await pressButton('History');
    return phone;
  }

  test('names a dose, a vaccine and a checkup that left the feed, newest first', async () => {
    await openHistory();
    const [newest, middle, oldest] = screen.getAllByText(/dose \d$|checkup$/);
    expect(newest).toHaveTextContent('5-in-1, dose 9');
    expect(middle).toHaveTextContent('4-in-1, dose 1');
    expect(oldest).toHaveTextContent('1-month checkup');
  });

  test('edits the record of a vaccine that left the feed', async () => {
    const phone = await openHistory();
    await pressButton('4-in-1, dose 1');
    await enterText('Note (optional)', 'Left thigh');
    await pressButton('Save');
    expect(await readVaccinations(phone)).toContainEqual({
      ...unlistedVaccine,
      note: 'Left thigh',
    });
  });

  test('deletes the record of a checkup that left the feed', async () => {
    const phone = await openHistory();
    await pressButton('1-month checkup');
    await pressButton('Delete record');
    await pressButton('Delete');
    expect((await readStoredRecords(phone)).checkupRecord).toEqual([]);
  });
});

describe('recording a checkup', () => {
  async function saveCheckup() {
    const phone = await openVaccines();
    await pressTab('Checkups');
    await pressButton('Record date: 4-month checkup');
    await saveWithDate('2027-01-08');
    return phone;
  }

  test('shows its date in the list', async () => {
    await saveCheckup();
    await pressButton('Not now');
    expect(await screen.findByText('Attended 8 Jan')).toBeOnTheScreen();
  });

  test('offers a diary entry with the height and weight of that day', async () => {
    const phone = await saveCheckup();
    await pressButton('Add height and weight');
    await enterText(/^Weight/, '6.4');
    await pressButton('Save');
    expect((await readStoredRecords(phone)).diaryEntry).toMatchObject([
      {
        childId: BABY.id,
        date: '2027-01-08',
        text: '4-month checkup',
        weightKg: 6.4,
      },
    ]);
  });
});
