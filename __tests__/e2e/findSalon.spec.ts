import { expect, test } from '@playwright/test';

import { addMonths, toCalendarDate } from '../../src/domain/calendarDate';

test('a new user adds a child and opens a salon in their ward', async ({
  page,
}) => {
  const birthDate = addMonths(toCalendarDate(Date.now()), -4);
  await page.goto('/');

  await page.getByRole('button', { name: 'Add child' }).click();
  await page.getByLabel('Name or nickname').fill('Hana');
  await page.getByRole('button', { name: 'Birth date' }).click();
  await page.getByLabel('Date picker').fill(birthDate);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Hello, Hana')).toBeVisible();

  await page.getByRole('button', { name: 'Salons', exact: true }).click();
  await page.getByRole('button', { name: 'Ward', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Teine' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page
    .getByRole('button', { name: /Teine.*\d:\d\d/ })
    .first()
    .click();

  await expect(
    page.getByRole('heading', { name: 'Next 60 days' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add next session to calendar' }),
  ).toBeVisible();
});
