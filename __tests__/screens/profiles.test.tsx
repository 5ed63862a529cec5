import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays, addMonths, DAY_MS } from '../../src/domain/calendarDate';
import {
  buildChild,
  buildDiaryEntry,
  buildPregnancy,
  buildPregWeight,
  NOW,
  TODAY,
} from '../support/factories';
import { flushUpdates, relaunchApp, renderApp } from '../support/renderApp';
import { readStoredRecords } from '../support/storedData';
import {
  enterText,
  pickDate,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../support/userActions';

async function fillNewChild(name: string, birthDate: string) {
  await pressButton('Add child');
  await enterText('Name or nickname', name);
  await pickDate(/^Birth date/, birthDate);
}

async function openEditor(name: string) {
  await pressButton(`Hello, ${name}`);
  await pressButton(name);
}

describe('First launch', () => {
  test('Skip leads to Home, also after a relaunch', async () => {
    const phone = await renderApp({ isFirstLaunch: true });
    await pressButton('Skip');
    await relaunchApp(phone);
    expect(screen.getByText('Welcome to Enaga')).toBeOnTheScreen();
  });

  test('the chosen ward shows on Home', async () => {
    await renderApp({ isFirstLaunch: true });
    await pressButton('Your ward');
    await pressRadio('Kita');
    await pressButton('Skip');
    expect(await screen.findByText(/ · Kita$/)).toBeOnTheScreen();
  });

  test('adding a pregnancy leads to Home with its week', async () => {
    await renderApp({ isFirstLaunch: true });
    await pressButton('Add pregnancy');
    await pickDate(/^Due date/, addDays(TODAY, 100));
    await pressButton('Save');
    expect(await screen.findByText('Week 25, day 5')).toBeOnTheScreen();
  });
});

describe('child editor', () => {
  test.each([
    ['  ', TODAY, 'Enter a name or nickname.'],
    ['あ'.repeat(21), TODAY, 'Use 20 characters or fewer.'],
    ['Hana', addDays(TODAY, 1), 'The birth date can’t be in the future.'],
    [
      'Hana',
      addDays(addMonths(TODAY, -84), -1),
      'The birth date can’t be more than 7 years ago.',
    ],
  ])(
    'refuses the name %j with birth date %s',
    async (name, birthDate, expectedMessage) => {
      const phone = await renderApp({ isFirstLaunch: true });
      await fillNewChild(name, birthDate);
      await pressButton('Save');
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect((await readStoredRecords(phone)).profile).toEqual([]);
    },
  );

  test('a double tap on Save creates one profile', async () => {
    const phone = await renderApp({ isFirstLaunch: true });
    await fillNewChild('Hana', TODAY);
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect((await readStoredRecords(phone)).profile).toHaveLength(1);
  });

  test('a failed write is shown and keeps the draft', async () => {
    const phone = await renderApp({ isFirstLaunch: true });
    jest
      .spyOn(phone.databases.records, 'setMany')
      .mockRejectedValue(new Error('disk full'));
    await fillNewChild('Hana', TODAY);
    await pressButton('Save');
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Hana')).toBeOnTheScreen();
  });

  test('closing an edited form asks first', async () => {
    await renderApp({ isFirstLaunch: true });
    await fillNewChild('Hana', TODAY);
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByDisplayValue('Hana')).toBeOnTheScreen();
  });

  test('a child older than seven can still be renamed', async () => {
    const phone = await renderApp({
      records: { profile: [buildChild({ birthDate: '2018-01-01' })] },
    });
    await openEditor('Hana');
    await enterText('Name or nickname', 'Hanako');
    await pressButton('Save');
    expect((await readStoredRecords(phone)).profile).toMatchObject([
      { name: 'Hanako' },
    ]);
  });

  test('a birth date after an existing record is refused with the record’s date', async () => {
    const child = buildChild({ birthDate: '2026-09-01' });
    await renderApp({
      records: {
        profile: [child],
        diaryEntry: [buildDiaryEntry(child.id, { date: '2026-10-03' })],
      },
    });
    await openEditor('Hana');
    await pickDate(/^Birth date/, '2026-10-04');
    await pressButton('Save');
    expect(screen.getByText(/record dated 3 October 2026/)).toBeOnTheScreen();
  });

  test('a sibling gets a different avatar', async () => {
    const phone = await renderApp({
      records: { profile: [buildChild({ avatar: 'rabbit' })] },
    });
    await pressButton('Hello, Hana');
    await fillNewChild('Sota', TODAY);
    await pressButton('Save');
    expect(
      (await readStoredRecords(phone)).profile.map(({ avatar }) => avatar),
    ).toEqual(['rabbit', 'bear']);
  });

  test('deleting says what will be removed', async () => {
    const child = buildChild();
    await renderApp({
      records: {
        profile: [child],
        diaryEntry: [
          buildDiaryEntry(child.id, { photoUris: ['a.jpg', 'b.jpg'] }),
        ],
      },
    });
    await openEditor('Hana');
    await pressButton('Delete profile');
    expect(screen.getByText(/1 diary entry, 2 photos/)).toBeOnTheScreen();
  });
});

describe('profile photo', () => {
  const records = { profile: [buildChild({ photoUri: 'original.jpg' })] };

  test('saving a new photo leaves only its file', async () => {
    const phone = await renderApp({ records });
    await openEditor('Hana');
    await pressButton('Camera');
    await pressButton('Save');
    const [{ photoUri }] = (await readStoredRecords(phone)).profile;
    expect(photoUri).not.toBe('original.jpg');
    expect([...phone.fileSystem.files.keys()]).toEqual([
      `/documents/photos/${photoUri}`,
    ]);
  });

  test('discarding a new photo leaves only the original file', async () => {
    const phone = await renderApp({ records });
    await openEditor('Hana');
    await pressButton('Library');
    await pressButton('Close');
    await pressButton('Discard');
    await waitFor(() =>
      expect([...phone.fileSystem.files.keys()]).toEqual([
        '/documents/photos/original.jpg',
      ]),
    );
  });

  test('a denied camera links to the settings', async () => {
    const phone = await renderApp({ records });
    phone.permissions.denied.add('camera');
    await openEditor('Hana');
    await pressButton('Camera');
    await pressButton('Open settings');
    expect(phone.permissions.openSettingsCount).toBe(1);
  });
});

describe('pregnancy', () => {
  test.each([-15, 301])(
    'a due date %i days from today is refused',
    async dayCount => {
      await renderApp({ isFirstLaunch: true });
      await pressButton('Add pregnancy');
      await pickDate(/^Due date/, addDays(TODAY, dayCount));
      await pressButton('Save');
      expect(screen.getByText(/^Choose a date between/)).toBeOnTheScreen();
    },
  );

  test('a second pregnancy is not offered', async () => {
    await renderApp({ records: { profile: [buildPregnancy()] } });
    await pressButton('Hello, Baby');
    expect(screen.getAllByRole('button', { name: /^Add / })).toHaveLength(1);
  });

  test('Home suggests entering the birth once the due date has passed', async () => {
    const phone = await renderApp({
      records: { profile: [buildPregnancy({ dueDate: TODAY })] },
    });
    expect(screen.queryByText('Has your baby arrived?')).toBeNull();
    await act(async () => phone.clock.setNow(NOW + DAY_MS));
    expect(screen.getByText('Has your baby arrived?')).toBeOnTheScreen();
  });

  test('converting keeps the profile id and its weights', async () => {
    const pregnancy = buildPregnancy({ dueDate: addDays(TODAY, -2) });
    const pregWeight = [
      buildPregWeight(pregnancy.id, { date: addDays(TODAY, -30) }),
    ];
    const phone = await renderApp({
      records: { profile: [pregnancy], pregWeight },
    });
    await pressButton('Has your baby arrived?');
    await pickDate(/^Birth date/, TODAY);
    await pressButton('Save');
    expect(await readStoredRecords(phone)).toMatchObject({
      profile: [
        {
          id: pregnancy.id,
          kind: 'child',
          birthDate: TODAY,
          dueDate: pregnancy.dueDate,
        },
      ],
      pregWeight,
    });
  });

  test('converting early can add a twin with another avatar', async () => {
    const phone = await renderApp({ records: { profile: [buildPregnancy()] } });
    await openEditor('Baby');
    await pressButton('The baby is here');
    await pickDate(/^Birth date/, TODAY);
    await pressCheckbox('Add a twin');
    await enterText('Twin’s name or nickname', 'Mei');
    await pressButton('Save');
    expect((await readStoredRecords(phone)).profile).toMatchObject([
      { name: 'Baby', birthDate: TODAY, avatar: 'rabbit' },
      { name: 'Mei', birthDate: TODAY, avatar: 'bear' },
    ]);
  });
});

test('the age on Home follows the clock past midnight', async () => {
  const phone = await renderApp({
    records: { profile: [buildChild({ birthDate: TODAY })] },
  });
  await act(async () => phone.clock.setNow(NOW + DAY_MS));
  expect(screen.getByText('0 y 0 m 1 d')).toBeOnTheScreen();
});
