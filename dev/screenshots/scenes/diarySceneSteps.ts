import { addMonths } from '../../../src/domain/calendarDate';
import type { SceneContext } from '../scene';

/** The longest name that a profile can have. */
const LONG_NAMES = {
  en: 'Alexandria Josephine',
  ja: 'じゅげむじゅげむごこうのすりきれかいじゃ',
};

export function openDiary({ pressControl, t }: SceneContext): Promise<void> {
  return pressControl('tab', t('common.tabs.Diary'));
}

export function fillField(
  { page }: SceneContext,
  label: string,
  text: string,
): Promise<void> {
  return page.getByRole('textbox', { name: label }).fill(text);
}

/** From First launch, adds a child of `ageMonths` and opens the empty diary. */
export async function openNewChildDiary(
  context: SceneContext,
  ageMonths: number,
): Promise<void> {
  const { language, pickDate, pressControl, t, today } = context;
  await pressControl('button', t('profiles.add.child'));
  await fillField(context, t('profiles.name'), LONG_NAMES[language]);
  await pickDate(t('profiles.birthDate'), addMonths(today, -ageMonths));
  await pressControl('button', t('common.save'));
  await openDiary(context);
}
