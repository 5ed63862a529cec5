import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  DIARY_CHILD,
  openDiaryTab,
  openTimeline,
} from '../support/diaryActions';
import { buildChild, buildDiaryEntry } from '../support/factories';
import {
  enterText,
  pressButton,
  pressRadio,
  pressTab,
} from '../support/userActions';

describe('timeline', () => {
  test('lists entries newest first under one heading a month', async () => {
    await openTimeline([
      { date: '2026-12-03', text: 'Entry A' },
      { date: '2027-01-05', text: 'Entry C' },
      { date: '2026-12-20', text: 'Entry B' },
    ]);
    const expectedTexts = [
      'January 2027',
      'Entry C',
      'December 2026',
      'Entry B',
      'Entry A',
    ];
    const elements = screen.getAllByText(/^(Entry \w|\w+ \d{4})$/);
    expect(elements).toHaveLength(expectedTexts.length);
    elements.forEach((element, index) =>
      expect(element).toHaveTextContent(expectedTexts[index]),
    );
  });

  test('shows the age on the entry’s date', async () => {
    await openTimeline([{ date: '2026-12-03' }]);
    expect(screen.getByText('Thu 3 Dec · 4 m 2 d')).toBeOnTheScreen();
  });

  test('shows only the selected child’s entries', async () => {
    const sibling = buildChild({ name: 'Sota' });
    await openDiaryTab({
      records: {
        profile: [DIARY_CHILD, sibling],
        diaryEntry: [
          buildDiaryEntry(DIARY_CHILD.id, { text: 'About Hana' }),
          buildDiaryEntry(sibling.id, { text: 'About Sota' }),
        ],
      },
    });
    await pressRadio('Sota');
    expect(screen.getByText(/^About/)).toHaveTextContent('About Sota');
  });

  test('mounts a bounded number of rows for 2,000 entries', async () => {
    await openTimeline(Array(2000).fill({ text: 'Entry' }));
    expect(screen.getAllByText('Entry').length).toBeLessThan(40);
  });

  test('urgent help is one tap from an illness entry', async () => {
    await openTimeline([{ type: 'illness' }]);
    await pressButton('Urgent help');
    expect(
      screen.getByRole('heading', { name: 'Urgent help' }),
    ).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(() =>
    openTimeline([
      { type: 'illness', text: 'A fever at night' },
      { type: 'milestone', text: 'Rolled over' },
    ]),
  );

  test('a keyword leaves the entries that contain it', async () => {
    await pressButton('Search the diary');
    await enterText('Search entries', 'FEVER');
    expect(screen.getByText('A fever at night')).toBeOnTheScreen();
    expect(screen.queryByText('Rolled over')).toBeNull();
  });

  test('a type leaves the entries of that type', async () => {
    await pressButton('Filter by type');
    await pressRadio('Milestone');
    expect(screen.getByText('Rolled over')).toBeOnTheScreen();
    expect(screen.queryByText('A fever at night')).toBeNull();
  });

  test('"Clear filters" resets the keyword and the type', async () => {
    await pressButton('Search the diary');
    await enterText('Search entries', 'fever');
    await pressRadio('Milestone');
    await pressButton('Clear filters');
    expect(screen.getByText('2 entries')).toBeOnTheScreen();
  });
});

describe('photo viewer', () => {
  beforeEach(async () => {
    await openTimeline([{ photoUris: ['a.jpg', 'b.jpg', 'c.jpg'] }]);
    await pressButton('View photo 2 of 3');
  });

  test('opens on the tapped photo', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('Photo 2 of 3');
  });

  test('follows a swipe', () => {
    fireEvent.scroll(screen.getByRole('img', { name: 'Photo 2 of 3' }), {
      nativeEvent: { contentOffset: { x: 2 * Dimensions.get('window').width } },
    });
    expect(screen.getByRole('heading')).toHaveTextContent('Photo 3 of 3');
  });

  test('a thumbnail selects its photo', async () => {
    await pressTab('Photo 1 of 3');
    expect(screen.getByRole('heading')).toHaveTextContent('Photo 1 of 3');
  });
});
