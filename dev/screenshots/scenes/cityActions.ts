import { createFormatters } from '../../../src/i18n/formatters';
import type { CalendarDate } from '../../../src/types/common';
import type { CitySection } from '../../../src/types/navigation';
import type { SceneContext } from '../scene';

export async function openCitySection(
  { pressControl, t }: SceneContext,
  section: CitySection,
): Promise<void> {
  await pressControl('tab', t('common.tabs.City'));
  await pressControl('tab', t(`city.sections.${section}`));
}

/** `date` must be in the visible month or the next one. */
export async function pickCalendarDate(
  { language, page, pressControl, t, today }: SceneContext,
  date: CalendarDate,
): Promise<void> {
  const name = createFormatters(t, language, today).formatDate(date, 'long');
  await page.getByLabel(t('city.monthCalendar.next')).waitFor();
  if ((await page.getByRole('checkbox', { name }).count()) === 0) {
    await pressControl('button', t('city.monthCalendar.next'));
  }
  await pressControl('checkbox', name);
}
