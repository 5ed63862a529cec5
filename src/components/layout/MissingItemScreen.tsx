import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedStatus } from '../../types/feedStatus';
import { EmptyState } from '../EmptyState';
import { FeedPlaceholder } from '../FeedPlaceholder';
import { ScrollContent } from './ScrollContent';
import { StackScreen } from './StackScreen';

interface MissingItemScreenProps {
  title: string;
  feedStatus: FeedStatus;
}

/** Replaces a detail screen whose item has left the feed or has not loaded yet. */
export function MissingItemScreen({
  title,
  feedStatus,
}: MissingItemScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen title={title}>
      <ScrollContent>
        {feedStatus.availability === 'ready' ? (
          <EmptyState
            illustration="magnifyingGlassTiltedLeft"
            title={t('common.noLongerListed.title')}
            message={t('common.noLongerListed.message')}
            action={{
              label: t('common.noLongerListed.goBack'),
              onPress: navigation.goBack,
            }}
          />
        ) : (
          <FeedPlaceholder status={feedStatus} skeletonShape="cover" />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
