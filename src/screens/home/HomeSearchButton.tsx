import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchButton } from '../../components/SearchBox';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function HomeSearchButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SearchButton
      label={t('search.label')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
