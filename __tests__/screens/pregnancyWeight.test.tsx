import { screen } from '@testing-library/react-native';

import { addDays } from '../../src/domain/calendarDate';
import type { Pregnancy, PregWeight } from '../../src/types/records';
import { openDiaryTab } from '../support/diaryActions';
import { buildPregnancy, buildPregWeight, TODAY } from '../support/factories';
import { readStoredRecords } from '../support/storedData';
import {
  enterText,
  pickDate,
  pressButton,
  pressTab,
} from '../support/userActions';

function openWeights(
  weights: Partial<PregWeight>[],
  overrides?: Partial<Pregnancy>,
) {
  const pregnancy = buildPregnancy(overrides);
  return openDiaryTab({
    records: {
      profile: [pregnancy],
      pregWeight: weights.map(weight => buildPregWeight(pregnancy.id, weight)),
    },
  });
}

describe('weight editor', () => {
  test('a new weight is listed with its gestation week', async () => {
    await openWeights([], { dueDate: addDays(TODAY, 100) });
    await pressButton('Add weight');
    await enterText('Weight', '56,5');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: '56.5 kg' })).toHaveTextContent(
      /Week 25, day 5/,
    );
  });

  test('a point on the graph opens its weight for editing', async () => {
    const phone = await openWeights([{ weightKg: 56 }]);
    await pressButton(/^56.0 kg on/);
    await enterText('Weight', '57');
    await pressButton('Save');
    expect((await readStoredRecords(phone)).pregWeight).toMatchObject([
      { weightKg: 57 },
    ]);
  });

  test('a weight can be deleted', async () => {
    const phone = await openWeights([{ weightKg: 56 }]);
    await pressButton('56.0 kg');
    await pressButton('Delete record');
    await pressButton('Delete');
    expect((await readStoredRecords(phone)).pregWeight).toEqual([]);
  });

  test.each([
    ['', 'Enter your weight.'],
    ['29.9', 'Enter a weight between 30 and 150 kg.'],
  ])('the weight %j is refused', async (text, expectedMessage) => {
    await openWeights([]);
    await pressButton('Add weight');
    await enterText('Weight', text);
    await pressButton('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a future date is refused', async () => {
    await openWeights([{ weightKg: 56 }]);
    await pressButton('56.0 kg');
    await pickDate(/^Date/, addDays(TODAY, 1));
    await pressButton('Save');
    expect(screen.getByText(/^Choose a date between/)).toBeOnTheScreen();
  });
});

describe('gain and guideline', () => {
  test('the gain uses the weight with the latest date', async () => {
    await openWeights(
      [{ weightKg: 57.9 }, { weightKg: 55, date: addDays(TODAY, -30) }],
      { prePregWeightKg: 52 },
    );
    expect(screen.getByText('+5.9')).toBeOnTheScreen();
  });

  test('a loss has a minus sign', async () => {
    await openWeights([{ weightKg: 51.6 }], { prePregWeightKg: 52 });
    expect(screen.getByText('−0.4')).toBeOnTheScreen();
  });

  test('without a pre-pregnancy weight there is no gain', async () => {
    await openWeights([{ weightKg: 56 }]);
    expect(screen.getByText('Latest weight')).toBeOnTheScreen();
    expect(screen.queryByText('Gain')).toBeNull();
  });

  test('adding the mother’s height shows the guideline', async () => {
    await openWeights([{ weightKg: 56 }], { prePregWeightKg: 52 });
    await pressButton('See the guideline for you');
    await enterText(/^Your height/, '158');
    await pressButton('Save');
    expect(screen.getByText(/10–13 kg in total/)).toBeOnTheScreen();
  });
});

test('the graph stays reachable after the birth', async () => {
  await openWeights([{ weightKg: 62, date: addDays(TODAY, -7) }], {
    dueDate: addDays(TODAY, -2),
  });
  await pressTab('Home');
  await pressButton('Has your baby arrived?');
  await pickDate(/^Birth date/, TODAY);
  await pressButton('Save');
  await pressTab('Diary');
  await pressTab('Pregnancy');
  expect(screen.getByLabelText(/^62.0 kg on/)).toBeOnTheScreen();
});
