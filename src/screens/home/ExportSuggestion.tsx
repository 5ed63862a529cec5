import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '../../components/Illustration';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectIsExportDue } from '../../store/selectors/backupSelectors';

export function ExportSuggestion(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isExportDue = useAppSelector(selectIsExportDue);
  if (!isExportDue) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={<Illustration name="parcel" size={34} />}
        title={t('backup.suggestion.title')}
        subtitle={t('backup.suggestion.message')}
        onPress={() => navigation.navigate('Export')}
      />
    </ListGroup>
  );
}
