import { findBestLanguageTag } from 'react-native-localize';

import type { DeviceLocale } from '../ports/system';
import { LANGUAGES } from '../types/common';

export const deviceLocale: DeviceLocale = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
};
