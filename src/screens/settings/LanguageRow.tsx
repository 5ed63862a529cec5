import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { SelectSheet } from '../../components/SelectSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import { LANGUAGES, type Language } from '../../types/common';

/** Never translated, so that a reader finds their own language in either interface. */
const LANGUAGE_NAMES: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
};

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language } = useAppSelector(selectSettings);
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(value: Language | undefined): string {
    return value ? LANGUAGE_NAMES[value] : t('settings.followPhone');
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('settings.language')}
        value={getLabel(language)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('settings.language')}
          options={[undefined, ...LANGUAGES].map(value => ({
            value,
            label: getLabel(value),
          }))}
          value={language}
          onChange={value => dispatch(settingsChanged({ language: value }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
