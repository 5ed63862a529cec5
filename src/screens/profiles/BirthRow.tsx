import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '../../components/Illustration';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Replaces the open editor with the one that converts the pregnancy. */
export function BirthRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<Illustration name="babyBottle" size={32} />}
        title={t('profiles.birth.action')}
        subtitle={t('profiles.birth.actionHint')}
        onPress={() => navigation.dispatch(StackActions.replace('BirthEditor'))}
      />
    </ListGroup>
  );
}
