import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../components/Chip';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchBox } from '../../components/SearchBox';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import type { FeedStatus } from '../../types/feedStatus';

interface ListControlsProps {
  feedStatus: FeedStatus;
  searchLabel: string;
  keyword: string;
  onKeywordChange: (keyword: string) => void;
  /** Filter chips. */
  children: ReactNode;
}

/** The offline banner, search box and filter chips above a City list. */
export function ListControls({
  feedStatus,
  searchLabel,
  keyword,
  onKeywordChange,
  children,
}: ListControlsProps): ReactElement {
  return (
    <>
      <View style={styles.controls}>
        {feedStatus.availability === 'ready' && (
          <OfflineBanner status={feedStatus} />
        )}
        <SearchBox
          label={searchLabel}
          value={keyword}
          onChange={onKeywordChange}
        />
      </View>
      <ChipRow>{children}</ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 6,
  },
});
