import type { Language } from '../types/common';

export interface Translatable {
  translations?: { en?: Record<string, string | undefined> };
}

/** Returns `item` with its text in `language`; an untranslated field keeps the base text. */
export function localizeItem<Item extends Translatable>(
  item: Item,
  language: Language,
): Item {
  if (language !== 'en' || !item.translations?.en) {
    return item;
  }
  const translatedFields = Object.entries(item.translations.en).filter(
    ([, text]) => text,
  );
  return { ...item, ...Object.fromEntries(translatedFields) };
}
