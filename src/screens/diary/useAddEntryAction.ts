import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function useAddEntryAction(childId: string): Action {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    label: t('diary.addEntry'),
    icon: 'plus',
    onPress: () => navigation.navigate('DiaryEntryEditor', { childId }),
  };
}
