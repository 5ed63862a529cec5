import { screen, waitFor } from '@testing-library/react-native';
import { Circle, Polygon } from 'react-native-svg';

import { interpolateLine, type Point } from '../../src/domain/chart';
import { createEmptyCollections } from '../../src/domain/records';
import {
  getFileNames,
  openNewEntry,
  openTimeline,
  readStoredEntries,
} from '../support/diaryActions';
import { renderApp } from '../support/renderApp';
import { readStoredRecords } from '../support/storedData';
import {
  enterText,
  pickDate,
  pressButton,
  pressTab,
} from '../support/userActions';

async function addHeight(date: string, heightText: string) {
  await pressButton('Add entry');
  await pickDate(/^Date/, date);
  await enterText('Height', heightText);
  await pressButton('Save');
}

function dismissBackupNote() {
  return pressButton('Later');
}

function getDrawnMarkers(): Point[] {
  return screen
    .UNSAFE_getAllByType(Circle)
    .map(({ props }) => ({ x: props.cx, y: props.cy }));
}

/** The first polygon runs along the 97th percentile, and back along the 3rd. */
function isInsideDrawnBand({ x, y }: Point) {
  const pointsText: string =
    screen.UNSAFE_getAllByType(Polygon)[0].props.points;
  const vertices = pointsText
    .split(' ')
    .map(pair => pair.split(',').map(Number))
    .map(([vertexX, vertexY]) => ({ x: vertexX, y: vertexY }));
  const edgeLength = vertices.length / 2;
  const top = interpolateLine(vertices.slice(0, edgeLength), x);
  const bottom = interpolateLine(vertices.slice(edgeLength).reverse(), x);
  return top !== undefined && bottom !== undefined && top < y && y < bottom;
}

test('acceptance 1: with no profile, Diary shows an empty state with "Add child"', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButton('Skip');

  await pressTab('Diary');

  expect(screen.getByText('Start a growth diary')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add child' })).toBeOnTheScreen();
});

test('acceptance 4: two heights are two points inside the bands, and tapping one opens its entry', async () => {
  await openTimeline();
  await addHeight('2026-11-10', '60');
  await dismissBackupNote();
  await addHeight('2027-01-10', '65');

  await pressTab('Growth');
  expect(getDrawnMarkers().map(isInsideDrawnBand)).toEqual([true, true]);

  await pressButton('60.0 cm on 10 November 2026');
  expect(screen.getByText('Edit entry')).toBeOnTheScreen();
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('60');
});

test('acceptance 5: a weight of 55 kg blocks Save with a range message', async () => {
  const phone = await openNewEntry();

  await enterText('Weight', '55');
  await pressButton('Save');

  expect(
    screen.getByText('Enter a weight between 0.5 and 40 kg.'),
  ).toBeOnTheScreen();
  expect(await readStoredEntries(phone)).toEqual([]);
});

test('acceptance 11: deleting a profile removes its entries, photos and reminders', async () => {
  const phone = await openTimeline([
    { photoUris: ['a.jpg'] },
    { photoUris: ['b.jpg', 'c.jpg'] },
    { photoUris: ['d.jpg'] },
  ]);
  expect(getFileNames(phone)).toHaveLength(4);
  await waitFor(() => expect(phone.scheduler.pending.size).toBeGreaterThan(0));

  await pressTab('Home');
  await pressButton('Hello, Hana');
  await pressButton('Hana');
  await pressButton('Delete profile');
  await pressButton('Delete');

  expect(await readStoredRecords(phone)).toEqual(createEmptyCollections());
  expect(getFileNames(phone)).toEqual([]);
  await waitFor(() => expect(phone.scheduler.pending.size).toBe(0));
});
