import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '../../components/Illustration';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectIsPastDueDate } from '../../store/selectors/profileSelectors';

export function BirthSuggestion(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPastDueDate = useAppSelector(selectIsPastDueDate);
  if (!isPastDueDate) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<Illustration name="babyBottle" size={34} />}
        title={t('home.birthSuggestion.title')}
        subtitle={t('home.birthSuggestion.message')}
        onPress={() => navigation.navigate('BirthEditor')}
      />
    </ListGroup>
  );
}
