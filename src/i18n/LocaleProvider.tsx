import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';

import type { CalendarDate, Language } from '../types/common';
import { createI18n } from './createI18n';
import { createFormatters, type Formatters } from './formatters';

interface Locale {
  language: Language;
  formatters: Formatters;
}

const LocaleContext = createContext<Locale | null>(null);

interface LocaleProviderProps {
  language: Language;
  today: CalendarDate;
  children: ReactNode;
}

export function LocaleProvider({
  language,
  today,
  children,
}: LocaleProviderProps): ReactElement {
  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(
    () => ({ language, formatters: createFormatters(i18n.t, language, today) }),
    [i18n, language, today],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

function useLocale(): Locale {
  const locale = useContext(LocaleContext);
  if (!locale) {
    throw new Error('useLocale requires a LocaleProvider');
  }
  return locale;
}

export function useLanguage(): Language {
  return useLocale().language;
}

export function useFormatters(): Formatters {
  return useLocale().formatters;
}
