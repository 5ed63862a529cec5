import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { sortBy } from '../../domain/collections';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectVaccinationRecords } from '../../store/selectors/vaccineSelectors';
import type { Child } from '../../types/records';
import { VaccinationRow } from './VaccinationRow';

/** The vaccinations that the parent entered by name. */
export function OtherVaccinations({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const records = useAppSelector(state =>
    selectVaccinationRecords(state, child),
  );
  const otherRecords = records.filter(record => record.vaccineId === undefined);
  return (
    <Section title={t('vaccines.other.title')}>
      <ListGroup>
        {sortBy(otherRecords, record => record.date, 'descending').map(
          record => (
            <VaccinationRow
              key={record.id}
              record={record}
              subtitle={formatDate(record.date, 'full')}
            />
          ),
        )}
        <ListRow
          icon="plus"
          title={t('vaccines.other.add')}
          subtitle={t('vaccines.other.hint')}
          onPress={() =>
            navigation.navigate('VaccinationEditor', { childId: child.id })
          }
        />
      </ListGroup>
    </Section>
  );
}
