import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 375, height: 667 } });

test('First launch shows its last button without scrolling', async ({
  page,
}) => {
  await page.goto('/?language=en');

  await expect(
    page.getByRole('button', { name: 'Restore from a backup' }),
  ).toBeInViewport({ ratio: 1 });
});

test.describe('the diary editor', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/?language=en&scenario=family');
    await page.getByRole('tab', { name: 'Diary' }).click();
  });

  test('Save scrolls to an error below the viewport', async ({ page }) => {
    await page.getByRole('button', { name: 'Add entry' }).click();
    await page.getByRole('textbox', { name: 'Weight' }).fill('55');
    await page.getByRole('radio', { name: 'Milestone' }).click();

    await page.getByRole('button', { name: 'Save', exact: true }).click();

    await expect(page.getByText('Enter a weight between')).toBeInViewport({
      ratio: 1,
    });
  });

  test('starts with the measurements when opened from Growth', async ({
    page,
  }) => {
    await page.getByRole('tab', { name: 'Growth' }).click();

    await page.getByRole('button', { name: 'Add height and weight' }).click();

    await expect(page.getByRole('textbox', { name: 'Weight' })).toBeInViewport({
      ratio: 1,
    });
  });
});

test('Vaccines returns to its top for another child', async ({ page }) => {
  await page.goto('/?language=en&scenario=family');
  await page.getByRole('tab', { name: 'Vaccines' }).click();
  await page.getByText('These dates are a guide').scrollIntoViewIfNeeded();

  await page.getByRole('radio', { checked: false }).first().click();

  await expect(page.getByText('routine doses done')).toBeInViewport();
});
