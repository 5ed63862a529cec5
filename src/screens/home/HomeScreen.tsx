import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { DATASETS } from '../../types/feed';
import { AreaTiles } from './AreaTiles';
import { BirthSuggestion } from './BirthSuggestion';
import { CancellationAlerts } from './CancellationAlerts';
import { ComingUp } from './ComingUp';
import { ExportSuggestion } from './ExportSuggestion';
import { HomeHeader } from './HomeHeader';
import { HomeSearchButton } from './HomeSearchButton';
import { LatestNotices } from './LatestNotices';
import { NotificationPermissionPrompt } from './NotificationPermissionPrompt';
import { ProfileBanners } from './ProfileBanners';
import { Shortcuts } from './Shortcuts';
import { OpenSalonsSection, WeekEventsSection } from './TodaySections';
import { UnreadableRecordsBanner } from './UnreadableRecordsBanner';

export function HomeScreen(): ReactElement {
  const feedStatus = useFeedStatus(DATASETS);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <HomeHeader />
      <ScrollContent ref={scrollRef} feedStatus={feedStatus}>
        <OfflineBanner status={feedStatus} />
        <UnreadableRecordsBanner />
        <ProfileBanners />
        <BirthSuggestion />
        <NotificationPermissionPrompt />
        <CancellationAlerts />
        <HomeSearchButton />
        <AreaTiles />
        <Shortcuts />
        <ComingUp />
        <LatestNotices />
        <OpenSalonsSection />
        <WeekEventsSection />
        <ExportSuggestion />
      </ScrollContent>
    </Screen>
  );
}
