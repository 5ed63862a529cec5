import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/layout/TabHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { hasDueDate } from '../../domain/pregnancyWeight';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectChildEntries } from '../../store/selectors/diarySelectors';
import { selectProfiles } from '../../store/selectors/profileSelectors';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import type { Child, ChildProfile } from '../../types/records';
import { ProfileChips } from '../common/ProfileChips';
import { GrowthSection } from './graphs/GrowthSection';
import { PregnancyWeightSection } from './graphs/PregnancyWeightSection';
import { TimelineSection } from './timeline/TimelineSection';

type Section = 'timeline' | 'growth' | 'pregnancy';

function ChildSections({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const [selectedSection, setSelectedSection] = useState<Section>('timeline');
  const sections: Section[] = hasDueDate(child)
    ? ['timeline', 'growth', 'pregnancy']
    : ['timeline', 'growth'];
  const section = sections.includes(selectedSection)
    ? selectedSection
    : 'timeline';

  return (
    <>
      <View style={styles.sectionTabs}>
        <SegmentedControl
          role="tab"
          options={sections.map(value => ({
            value,
            label: t(`diary.sections.${value}`),
          }))}
          value={section}
          onChange={setSelectedSection}
        />
      </View>
      {section === 'timeline' && <TimelineSection child={child} />}
      {section === 'growth' && <GrowthSection key={child.id} child={child} />}
      {section === 'pregnancy' && hasDueDate(child) && (
        <PregnancyWeightSection profile={child} />
      )}
    </>
  );
}

export function ProfileDiary({
  profile,
}: {
  profile: ChildProfile;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profiles = useAppSelector(selectProfiles);
  const hasEntries = useAppSelector(
    state => selectChildEntries(state, profile.id).length > 0,
  );

  function openSearch(autoFocus: boolean): void {
    navigation.navigate('DiarySearch', { childId: profile.id, autoFocus });
  }

  return (
    <>
      <TabHeader title={t('common.tabs.Diary')}>
        {hasEntries && (
          <>
            <IconButton
              icon="filter-variant"
              accessibilityLabel={t('diary.timeline.openFilter')}
              onPress={() => openSearch(false)}
            />
            <IconButton
              icon="magnify"
              accessibilityLabel={t('diary.timeline.openSearch')}
              onPress={() => openSearch(true)}
            />
          </>
        )}
      </TabHeader>
      <ProfileChips profiles={profiles} selectedId={profile.id} />
      {profile.kind === 'child' ? (
        <ChildSections child={profile} />
      ) : (
        <PregnancyWeightSection profile={profile} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionTabs: {
    paddingTop: 10,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
