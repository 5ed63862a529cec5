import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/calendarDate';
import { getVisibleTexts } from '../support/cityActions';
import { buildSystem, NOW } from '../support/factories';
import {
  createPhone,
  launchApp,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import {
  enterText,
  pressButton,
  pressRadio,
  pressTab,
  selectFilter,
} from '../support/userActions';

const allowance = buildSystem({
  title: 'Child allowance',
  purposes: ['money'],
  url: 'https://example.org/allowance',
});
const helpline = buildSystem({
  title: 'Child medical line',
  purposes: ['health'],
  phone: '#8000',
  isEmergency: true,
});
const feed = { systems: [helpline, allowance] };

async function openSystems(options = {}) {
  const phone = await renderApp({ feed, ...options });
  await pressTab('City');
  return phone;
}

describe('list', () => {
  test('filters survive a relaunch', async () => {
    const phone = await openSystems();
    await selectFilter('Purpose', 'Money');
    await relaunchApp(phone);
    await pressTab('City');
    expect(
      screen.getByRole('button', { name: 'Purpose: Money' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 service')).toBeOnTheScreen();
  });

  test('"Clear filters" resets the keyword and the chips', async () => {
    await openSystems();
    await selectFilter('Purpose', 'Money');
    await enterText('Search support', 'medical');
    await pressButton('Clear filters');
    expect(screen.getByText('2 services')).toBeOnTheScreen();
  });

  test('the chosen sort order survives a relaunch', async () => {
    const phone = await openSystems();
    await pressButton(/^Sort by/);
    await pressRadio('By purpose');
    await relaunchApp(phone);
    await pressTab('City');
    expect(getVisibleTexts(/^Child /)).toEqual([
      allowance.title,
      helpline.title,
    ]);
  });

  test('an untranslated field falls back to the base text', async () => {
    const system = buildSystem({
      title: '児童手当',
      summary: '毎月の手当',
      translations: { en: { title: 'Allowance' } },
    });
    await openSystems({ feed: { systems: [system] } });
    expect(screen.getByRole('button', { name: 'Allowance' })).toHaveTextContent(
      /毎月の手当/,
    );
  });
});

describe('detail', () => {
  test('opens the official page', async () => {
    const phone = await openSystems();
    await pressButton('Child allowance');
    await pressButton('Open official page');
    expect(phone.linkOpener.openedUrls).toEqual([allowance.url]);
  });

  test('shares the system as text', async () => {
    const phone = await openSystems();
    await pressButton('Child allowance');
    await pressButton('Share');
    expect(phone.shareSheet.sharedTexts).toEqual([
      'Child allowance\nA monthly payment.\nBenefits desk\nhttps://example.org/allowance',
    ]);
  });

  test('says so when its system leaves the feed', async () => {
    const phone = await openSystems();
    await pressButton('Child allowance');
    phone.feedServer.feed.systems = [];
    await act(async () => {
      phone.clock.setNow(NOW + DAY_MS);
      phone.appLifecycle.enterForeground();
    });
    expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  });
});

describe('urgent help', () => {
  test('lists only emergency systems', async () => {
    await renderApp({ feed });
    await pressButton('Urgent help');
    expect(screen.getByText('Child medical line')).toBeOnTheScreen();
    expect(screen.queryByText('Child allowance')).toBeNull();
  });

  test('calls an ambulance before any content was downloaded', async () => {
    const phone = await createPhone({ feed });
    phone.networkMonitor.setOnline(false);
    await launchApp(phone);
    await pressButton('Urgent help');
    await pressButton('Call 119');
    expect(phone.linkOpener.openedUrls).toEqual(['tel:119']);
  });

  test('a helpline opens its detail', async () => {
    await renderApp({ feed });
    await pressButton('Urgent help');
    await pressButton('Child medical line');
    expect(screen.getByText('Contact office')).toBeOnTheScreen();
  });

  test('calls a helpline while offline', async () => {
    const phone = await renderApp({ feed });
    phone.networkMonitor.setOnline(false);
    await relaunchApp(phone);
    await pressButton('Urgent help');
    await pressButton('Call #8000');
    expect(phone.linkOpener.openedUrls).toEqual(['tel:%238000']);
  });
});
