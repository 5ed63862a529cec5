import { buildScenarioRecords } from '../../dev/sampleContent/families/buildScenarioRecords';
import { TODAY } from '../support/factories';

test('the large scenario has 6,000 distinct entries', () => {
  const { diaryEntry = [] } = buildScenarioRecords('large', TODAY, 'ja');
  expect(new Set(diaryEntry.map(entry => entry.id)).size).toBe(6000);
});

test.each(['family', 'pregnancy', 'large'] as const)(
  'no record of the %s scenario is in the future, even after a February',
  scenario => {
    const today = '2027-03-13';
    const { diaryEntry = [], pregWeight = [] } = buildScenarioRecords(
      scenario,
      today,
      'en',
    );
    const dates = [...diaryEntry, ...pregWeight].map(record => record.date);
    expect(dates).not.toEqual([]);
    expect(dates.filter(date => date > today)).toEqual([]);
  },
);
