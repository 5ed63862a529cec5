import { expect, test } from '@playwright/test';

test('a downloaded backup restores on a fresh install and survives a reload', async ({
  page,
}) => {
  function pressButton(name: string | RegExp): Promise<void> {
    return page.getByRole('button', { name, exact: true }).click();
  }

  await page.goto('/?scenario=family');
  await pressButton('Settings');
  await pressButton(/^Export a backup/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton('Export'),
  ]);

  await page.goto('/');
  await pressButton('Restore from a backup');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton('Choose a file'),
  ]);
  await fileChooser.setFiles(await download.path());
  await pressButton('Restore');
  await pressButton('Done');
  await page.reload();

  await expect(
    page.getByRole('button', { name: /Hana/ }).first(),
  ).toBeVisible();
});
