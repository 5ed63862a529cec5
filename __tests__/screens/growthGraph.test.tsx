import { act, screen } from '@testing-library/react-native';

import { addDays, addMonths } from '../../src/domain/calendarDate';
import type { Child, DiaryEntry } from '../../src/types/records';
import { DIARY_CHILD, openTimeline } from '../support/diaryActions';
import { buildChild, buildDiaryEntry, TODAY } from '../support/factories';
import { createPhone, launchApp } from '../support/renderApp';
import { pressButton, pressRadio, pressTab } from '../support/userActions';

const EMPTY_TITLE = 'Add a height or weight in the diary';
const MARKER_LABEL = /^[\d.]+ (cm|kg) on /;

async function openGrowth(entries: Partial<DiaryEntry>[], child?: Child) {
  await openTimeline(entries, child);
  await pressTab('Growth');
}

function buildChildAged(ageMonths: number) {
  return buildChild({ birthDate: addMonths(TODAY, -ageMonths) });
}

test('without a measurement, the empty state shows', async () => {
  await openGrowth([{ text: 'No measurement' }]);
  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('with only weights, the graph opens on weight', async () => {
  await openGrowth([{ weightKg: 6.6 }]);
  expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked();
});

test('a measure without a value shows the empty state', async () => {
  await openGrowth([{ weightKg: 6.6 }]);
  await pressRadio('Height');
  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('choosing Weight plots the weights', async () => {
  await openGrowth([{ heightCm: 63.1, weightKg: 6.6 }]);
  await pressRadio('Weight');
  expect(screen.getByLabelText(MARKER_LABEL)).toHaveAccessibleName(/^6.6 kg/);
});

test('a tile shows the change since the previous measurement', async () => {
  await openGrowth([
    { date: '2027-01-02', heightCm: 60.3 },
    { date: '2027-01-08', heightCm: 63.1 },
  ]);
  expect(screen.getByText('+2.8 since last time')).toBeOnTheScreen();
});

test('the graph opens on the range that fits the child', async () => {
  await openGrowth([{ heightCm: 85 }], buildChildAged(24));
  expect(screen.getByRole('radio', { name: '0–3 y' })).toBeChecked();
});

test('a shorter range leaves out the later points', async () => {
  await openGrowth(
    [{ heightCm: 85 }, { heightCm: 66, date: addMonths(TODAY, -18) }],
    buildChildAged(24),
  );
  await pressRadio('0–1 y');
  expect(screen.getByLabelText(MARKER_LABEL)).toHaveAccessibleName(/^66.0 cm/);
});

test('a measurement after 72 months is listed and not plotted', async () => {
  await openGrowth([{ heightCm: 118 }], buildChildAged(75));
  expect(screen.getByText('118.0 cm')).toBeOnTheScreen();
  expect(screen.queryByLabelText(MARKER_LABEL)).toBeNull();
});

test('a row of the list opens its entry', async () => {
  await openGrowth([{ heightCm: 63.1, text: 'At the salon' }]);
  await pressButton('63.1 cm');
  expect(screen.getByDisplayValue('At the salon')).toBeOnTheScreen();
});

test('with no sex set, the legend says that the band spans both', async () => {
  await openGrowth([{ heightCm: 63.1 }], buildChild({ sex: undefined }));
  expect(screen.getByText(/^Most girls and boys/)).toBeOnTheScreen();
});

test('2,000 measurements mount a bounded number of markers', async () => {
  await openGrowth(
    Array.from({ length: 2000 }, (_, index) => ({
      date: addDays(TODAY, -index),
      heightCm: 112 - index / 40,
    })),
    buildChildAged(70),
  );
  expect(screen.getAllByLabelText(MARKER_LABEL).length).toBeLessThan(40);
});

describe('offline without a cache', () => {
  async function openGrowthOffline() {
    const phone = await createPhone({
      records: {
        profile: [DIARY_CHILD],
        diaryEntry: [buildDiaryEntry(DIARY_CHILD.id, { heightCm: 63.1 })],
      },
    });
    phone.networkMonitor.setOnline(false);
    await launchApp(phone);
    await pressTab('Diary');
    await pressTab('Growth');
    return phone;
  }

  test('the points show, with the reason for the missing bands', async () => {
    await openGrowthOffline();
    expect(screen.getByLabelText(MARKER_LABEL)).toBeOnTheScreen();
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  test('the bands appear when the network returns', async () => {
    const phone = await openGrowthOffline();
    await act(async () => phone.networkMonitor.setOnline(true));
    expect(await screen.findByText(/^Most girls this age/)).toBeOnTheScreen();
  });
});
