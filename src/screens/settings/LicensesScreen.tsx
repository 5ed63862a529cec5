import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import notices from '../../../assets/licenses/notices.json';
import { CardList } from '../../components/layout/CardList';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListGroup, ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../types/navigation';

export function LicensesScreen({
  navigation,
}: ScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.licenses')}>
      <CardList
        data={notices}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, license, paragraphs } }) => (
          <ListGroup>
            <ListRow
              title={name}
              subtitle={license}
              onPress={() =>
                navigation.navigate('LicenseText', {
                  name,
                  text: paragraphs.join('\n\n'),
                })
              }
            />
          </ListGroup>
        )}
      />
    </StackScreen>
  );
}
