import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '../../src/domain/calendarDate';
import {
  DIARY_CHILD,
  openNewEntry,
  openSavedEntry,
  readStoredEntries,
} from '../support/diaryActions';
import { NOW, TODAY } from '../support/factories';
import { flushUpdates } from '../support/renderApp';
import {
  enterText,
  pickDate,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../support/userActions';

const TEXT_LABEL = 'What happened?';
const EMPTY_ENTRY_MESSAGE = /^Write something/;

describe('saving', () => {
  test('stores every field', async () => {
    const phone = await openNewEntry();
    await pressRadio('Illness');
    await pickDate(/^Date/, '2026-12-03');
    await enterText(TEXT_LABEL, ' A cough ');
    await enterText('Height', '６３．１');
    await enterText('Weight', '6,6');
    await pressButton('Save');
    expect(await readStoredEntries(phone)).toEqual([
      {
        id: expect.any(String),
        childId: DIARY_CHILD.id,
        type: 'illness',
        date: '2026-12-03',
        text: 'A cough',
        heightCm: 63.1,
        weightKg: 6.6,
        photoUris: [],
        updatedAt: new Date(NOW).toISOString(),
      },
    ]);
  });

  test('writes one record in a diary of 6,000 entries', async () => {
    const phone = await openNewEntry(Array(6000).fill({}));
    const writeSpy = jest.spyOn(phone.databases.records.values, 'set');
    await enterText(TEXT_LABEL, 'One more');
    await pressButton('Save');
    expect(writeSpy.mock.calls).toEqual([
      [
        expect.stringMatching(/^diaryEntry:/),
        expect.stringContaining('One more'),
      ],
    ]);
  });

  test('a double tap on Save creates one entry', async () => {
    const phone = await openNewEntry();
    await enterText(TEXT_LABEL, 'Once');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(await readStoredEntries(phone)).toHaveLength(1);
  });

  test('an edit replaces the entry on the timeline', async () => {
    await openSavedEntry();
    await enterText(TEXT_LABEL, 'Edited text');
    await pressButton('Save');
    expect(screen.getByText(/^\w+ text$/)).toHaveTextContent('Edited text');
  });

  test('clearing a height removes it from the record', async () => {
    const phone = await openSavedEntry({ heightCm: 60 });
    await enterText('Height', '');
    await pressButton('Save');
    expect((await readStoredEntries(phone))[0]).not.toHaveProperty('heightCm');
  });

  test('an entry dated after a clock that was set back can still be edited', async () => {
    const phone = await openSavedEntry({ date: addDays(TODAY, 3) });
    await enterText(TEXT_LABEL, 'Edited');
    await pressButton('Save');
    expect(await readStoredEntries(phone)).toMatchObject([{ text: 'Edited' }]);
  });

  test('1,000 emoji are within the length limit', async () => {
    const phone = await openNewEntry();
    await enterText(TEXT_LABEL, '👶'.repeat(1000));
    await pressButton('Save');
    expect(await readStoredEntries(phone)).toHaveLength(1);
  });
});

describe('invalid input', () => {
  test.each([
    ['Height', '130.1', 'Enter a height between 30 and 130 cm.'],
    ['Weight', '7abc', 'Enter a number, such as 7.5.'],
    ['Weight', '7.55', 'Use one decimal place at most.'],
  ])(
    '%s %s is refused and stays in the draft',
    async (label, text, expectedMessage) => {
      const phone = await openNewEntry();
      await enterText(label, text);
      await pressButton('Save');
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
      expect(await readStoredEntries(phone)).toEqual([]);
    },
  );

  test('1,001 characters are refused', async () => {
    await openNewEntry();
    await enterText(TEXT_LABEL, 'あ'.repeat(1001));
    await pressButton('Save');
    expect(screen.getByText('Use 1000 characters or fewer.')).toBeOnTheScreen();
  });

  test.each([
    ['2026-07-31', 'The date can’t be before the birth date, 1 August 2026.'],
    [addDays(TODAY, 1), 'The date can’t be in the future.'],
  ])('the date %s is refused', async (date, expectedMessage) => {
    await openSavedEntry();
    await pickDate(/^Date/, date);
    await pressButton('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('an entry of only spaces is refused', async () => {
    await openNewEntry();
    await enterText(TEXT_LABEL, '  ');
    await pressButton('Save');
    expect(screen.getByText(EMPTY_ENTRY_MESSAGE)).toBeOnTheScreen();
  });

  test('adding a photo clears the empty entry’s error', async () => {
    await openNewEntry();
    await pressButton('Save');
    await pressButton('Camera');
    await flushUpdates();
    expect(screen.queryByText(EMPTY_ENTRY_MESSAGE)).toBeNull();
  });
});

describe('storage faults', () => {
  test('a full disk is reported, and the draft saves on a retry', async () => {
    const phone = await openNewEntry();
    jest
      .spyOn(phone.databases.records, 'setMany')
      .mockRejectedValueOnce(new Error('disk full'));
    await enterText(TEXT_LABEL, 'Draft');
    await pressButton('Save');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    await pressButton('Save');
    expect(await readStoredEntries(phone)).toMatchObject([{ text: 'Draft' }]);
  });
});

describe('deleting', () => {
  test.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('answering %s leaves %i entries', async (buttonName, expectedCount) => {
    const phone = await openSavedEntry();
    await pressButton('Delete entry');
    await pressButton(buttonName);
    expect(await readStoredEntries(phone)).toHaveLength(expectedCount);
  });
});

describe('hints', () => {
  test('a milestone suggestion is added after the typed text', async () => {
    await openNewEntry();
    await enterText(TEXT_LABEL, 'At the salon');
    await pressRadio('Milestone');
    await pressCheckbox('Rolled over');
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(
      'At the salon\nRolled over',
    );
  });

  test('milestone suggestions follow the age on the entry’s date', async () => {
    await openSavedEntry({ type: 'milestone', date: '2026-08-06' });
    expect(screen.getByText('Came home')).toBeOnTheScreen();
    expect(screen.queryByText('Rolled over')).toBeNull();
  });

  test('the last measurement is shown at its field', async () => {
    await openNewEntry([
      { date: '2026-12-03', heightCm: 60.3 },
      { date: '2027-01-08', heightCm: 63 },
    ]);
    expect(screen.getByText('Last: 63.0 cm 8 Jan')).toBeOnTheScreen();
  });

  test('urgent help opens in one tap and keeps the draft', async () => {
    await openNewEntry();
    await pressRadio('Illness');
    await enterText(TEXT_LABEL, 'High fever');
    await pressButton('Urgent help');
    expect(
      screen.getByRole('heading', { name: 'Urgent help' }),
    ).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('High fever');
  });
});

test('a weight in grams is refused with its value in kilograms', async () => {
  await openNewEntry();
  await enterText('Weight', '3050');
  await pressButton('Save');
  expect(
    await screen.findByText(/If that is in grams, enter 3\.1\.$/),
  ).toBeOnTheScreen();
});
