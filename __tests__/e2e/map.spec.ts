import { expect, test } from '@playwright/test';

import type { Route } from '../../src/types/feed';

test.beforeEach(async ({ page }) => {
  await page.goto('/?scenario=family&language=en');
  await page.getByRole('tab', { name: 'Map' }).click();
});

test('acceptance 9: Route on a nursing-room pin shows the line, distance and time from the server', async ({
  page,
}) => {
  await page
    .getByRole('button', { name: 'Nursing room: Odori Family Centre' })
    .click();

  const response = page.waitForResponse('**/routes');
  await page.getByRole('button', { name: 'Route', exact: true }).click();

  const route: Route = await (await response).json();
  const expectedMinutes = Math.round(route.durationSeconds / 60);
  const expectedMeters = Math.round(route.distanceMeters / 10) * 10;
  expect(route.polyline.length).toBeGreaterThan(2);
  await expect(
    page.getByText(`${expectedMinutes} min · ${expectedMeters} m`),
  ).toBeVisible();
  // Chromium reports 0.99999994 for an SVG path that is fully visible.
  await expect(page.getByTestId('route-line')).toBeInViewport({ ratio: 0.99 });
});

test('dragging the map moves its markers and selects none', async ({
  page,
}) => {
  const marker = page.getByRole('button', {
    name: 'Nursing room: Odori Family Centre',
  });
  await marker.hover();

  await page.mouse.down();
  await page.mouse.move(100, 600, { steps: 4 });
  await page.mouse.up();

  await expect
    .poll(async () => {
      const box = await marker.boundingBox();
      return box && box.y + box.height / 2;
    })
    .toBeCloseTo(600, -1);
  await expect(
    page.getByRole('button', { name: 'Route', exact: true }),
  ).toBeHidden();
});
