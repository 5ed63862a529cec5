import type { Language } from '../../types/common';
import { selectDeviceLanguage } from '../slices/deviceSlice';
import type { RootState } from '../types';

export function selectLanguage(state: RootState): Language {
  return state.settings.language ?? selectDeviceLanguage(state);
}
