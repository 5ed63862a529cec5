import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { CardList } from '../../../components/layout/CardList';
import { SectionHeader } from '../../../components/Section';
import { isMonthGroupStart } from '../../../domain/diary';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { Child, DiaryEntry, DiaryEntryType } from '../../../types/records';
import { ENTRY_TYPE_STYLES } from '../entryTypeStyles';
import { EntryCard } from './EntryCard';

/** The type icon, and the line from it to the next entry. */
function TypeMarker({ type }: { type: DiaryEntryType }): ReactElement {
  const { colors, tones } = useTheme();
  const { icon, tone } = ENTRY_TYPE_STYLES[type];
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.marker}>
      <View
        style={[
          styles.icon,
          { backgroundColor: background, borderColor: colors.surface },
        ]}
      >
        <Icon name={icon} size={18} color={foreground} />
      </View>
      <View style={[styles.line, { backgroundColor: colors.primaryBorder }]} />
    </View>
  );
}

interface TimelineListProps extends Pick<
  FlashListProps<DiaryEntry>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  child: Child;
  /** Newest first. */
  entries: readonly DiaryEntry[];
  queryKey: string;
}

export function TimelineList({
  child,
  entries,
  ...listProps
}: TimelineListProps): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <CardList
      {...listProps}
      data={entries}
      keyExtractor={entry => entry.id}
      ItemSeparatorComponent={null}
      renderItem={({ item: entry, index }) => (
        <>
          {isMonthGroupStart(entry, entries[index - 1]) && (
            <SectionHeader title={formatDate(entry.date, 'month')} />
          )}
          <View style={styles.row}>
            <TypeMarker type={entry.type} />
            <View style={styles.card}>
              <EntryCard entry={entry} birthDate={child.birthDate} />
            </View>
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  marker: { alignItems: 'center' },
  icon: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  line: { flex: 1, width: 2 },
  card: { flex: 1, paddingBottom: SPACING.md },
});
