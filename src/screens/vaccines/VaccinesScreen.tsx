import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { FeedPlaceholder } from '../../components/FeedPlaceholder';
import { IconButton } from '../../components/IconButton';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { ListGroup, ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useAppSelector } from '../../store/hooks';
import { selectChildren } from '../../store/selectors/profileSelectors';
import { selectSelectedSchedule } from '../../store/selectors/vaccineSelectors';
import { SPACING } from '../../theme/metrics';
import type { TabScreenProps, VaccineSection } from '../../types/navigation';
import { ProfileChips } from '../common/ProfileChips';
import { CheckupList } from './CheckupList';
import { HandbookSuggestion } from './HandbookSuggestion';
import { OtherVaccinations } from './OtherVaccinations';
import { ProgressCard } from './ProgressCard';
import { VaccineList } from './VaccineList';

const SECTIONS: VaccineSection[] = ['routine', 'voluntary', 'checkups'];

function AddChildRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<Illustration name="babyBottle" size={36} />}
        title={t('vaccines.addChild.title')}
        subtitle={t('vaccines.addChild.message')}
        onPress={() => navigation.navigate('ChildEditor')}
      />
    </ListGroup>
  );
}

export function VaccinesScreen({
  navigation: tabNavigation,
  route,
}: TabScreenProps<'Vaccines'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const children = useAppSelector(selectChildren);
  const schedule = useAppSelector(selectSelectedSchedule);
  const section = route.params?.section ?? 'routine';
  const feedStatus = useFeedStatus([
    section === 'checkups' ? 'checkups' : 'vaccines',
  ]);
  const isReady = feedStatus.availability === 'ready';
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const list =
    section === 'checkups' ? (
      <CheckupList schedule={schedule} />
    ) : (
      <VaccineList category={section} schedule={schedule} />
    );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Vaccines')}>
        {schedule && (
          <IconButton
            icon="history"
            accessibilityLabel={t('vaccines.history.title')}
            onPress={() =>
              navigation.navigate('VaccineHistory', {
                childId: schedule.child.id,
              })
            }
          />
        )}
      </TabHeader>
      {schedule && (
        <View style={styles.chips}>
          <ProfileChips profiles={children} selectedId={schedule.child.id} />
        </View>
      )}
      <ScrollContent
        key={schedule?.child.id}
        ref={scrollRef}
        feedStatus={feedStatus}
      >
        {isReady && <OfflineBanner status={feedStatus} />}
        {!schedule && <AddChildRow />}
        {schedule && <HandbookSuggestion schedule={schedule} />}
        {schedule && schedule.vaccines.length > 0 && (
          <ProgressCard schedule={schedule} />
        )}
        <SegmentedControl
          role="tab"
          options={SECTIONS.map(value => ({
            value,
            label: t(`vaccines.sections.${value}`),
          }))}
          value={section}
          onChange={value => tabNavigation.setParams({ section: value })}
        />
        {isReady ? list : <FeedPlaceholder status={feedStatus} />}
        {schedule && section === 'voluntary' && (
          <OtherVaccinations child={schedule.child} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: SPACING.xs },
});
