import { expect, test } from '@playwright/test';

import type { Notice } from '../../src/types/feed';

const notice: Notice = {
  id: 'paddling-pool',
  title: 'The paddling pool opens on Monday',
  body: 'Bring a towel and a sun hat.',
  targetAgeBands: ['0'],
  wards: ['chuo'],
  publishedAt: new Date().toISOString(),
};

test('a notice published while the app is open alerts within 5 minutes', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/?scenario=family&language=en');
  await page
    .getByRole('button', { name: /^Notifications, \d+ unread/ })
    .waitFor();

  await page.route('**/feed/notices', route =>
    route.fulfill({ json: { items: [notice] } }),
  );
  await page.clock.fastForward('05:00');
  await page.getByRole('button', { name: notice.title, exact: true }).click();

  await expect(page.getByText(notice.body)).toBeVisible();
});
