import { expect, test } from '@playwright/test';

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a long timeline mounts one screen of rows after a save (reduced motion: ${reducedMotion})`, async ({
    page,
  }) => {
    const rows = page.getByRole('button', {
      name: /^(Note|Milestone|Illness)/,
    });
    await page.emulateMedia({ reducedMotion });
    await page.goto('/?scenario=large&language=en');
    await page.getByRole('tab', { name: 'Diary' }).click();

    await rows.first().click();
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(rows.first()).toBeVisible();
    expect(await rows.count()).toBeLessThan(40);
  });
}
