import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Illustration } from '../../components/Illustration';
import { CardList } from '../../components/layout/CardList';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListGroup, ListRow } from '../../components/ListRow';
import { getAge } from '../../domain/age';
import type { HistoryDay } from '../../domain/vaccines/history';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import {
  selectLocalizedCheckups,
  selectVaccineHistory,
} from '../../store/selectors/vaccineSelectors';
import { SPACING } from '../../theme/metrics';
import type { ScreenProps } from '../../types/navigation';
import type { CheckupRecord, Child } from '../../types/records';
import { TitleRow } from './TitleRow';
import { useScheduleSnapshot } from './useScheduleSnapshot';
import { VaccinationRow } from './VaccinationRow';

function CheckupRow({ record }: { record: CheckupRecord }): ReactElement {
  const navigation = useAppNavigation();
  const { childId, checkupId, checkupName } = record;
  const checkup = useAppSelector(selectLocalizedCheckups).find(
    ({ id }) => id === checkupId,
  );
  return (
    <ListRow
      leading={<Illustration name="stethoscope" size={28} />}
      title={checkup?.name ?? checkupName}
      onPress={() =>
        navigation.navigate('CheckupEditor', { childId, checkupId })
      }
    />
  );
}

function DayGroup({
  child,
  day,
}: {
  child: Child;
  day: HistoryDay;
}): ReactElement {
  const { formatDate, formatShortAge } = useFormatters();
  return (
    <View style={styles.day}>
      <TitleRow title={formatDate(day.date, 'full')}>
        <Badge
          tone="info"
          label={formatShortAge(getAge(child.birthDate, day.date))}
        />
      </TitleRow>
      <ListGroup>
        {day.checkups.map(record => (
          <CheckupRow key={record.id} record={record} />
        ))}
        {day.vaccinations.map(record => (
          <VaccinationRow
            key={record.id}
            record={record}
            subtitle={record.note}
          />
        ))}
      </ListGroup>
    </View>
  );
}

export function VaccineHistoryScreen({
  navigation,
  route,
}: ScreenProps<'VaccineHistory'>): ReactElement {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { child, vaccines } = useScheduleSnapshot(childId);
  const history = useAppSelector(state => selectVaccineHistory(state, child));
  return (
    <StackScreen
      title={t('vaccines.history.childTitle', { name: child.name })}
      footer={
        <>
          {vaccines.length > 0 && (
            <Button
              icon="playlist-check"
              label={t('vaccines.visit.title')}
              onPress={() => navigation.navigate('VisitEditor', { childId })}
            />
          )}
          <Button
            variant="secondary"
            icon="plus"
            label={t('vaccines.other.add')}
            onPress={() =>
              navigation.navigate('VaccinationEditor', { childId })
            }
          />
        </>
      }
    >
      <CardList
        data={history}
        keyExtractor={day => day.date}
        renderItem={({ item }) => <DayGroup child={child} day={item} />}
        ListEmptyComponent={
          <EmptyState
            illustration="openBook"
            title={t('vaccines.history.empty.title')}
            message={t('vaccines.history.empty.message')}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
