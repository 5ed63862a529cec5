import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge, BadgeRow, type BadgeProps } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Highlight } from '../../../components/Highlight';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { getAge } from '../../../domain/age';
import { getMeasuredValue, MEASURES } from '../../../domain/growth';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import type { CalendarDate } from '../../../types/common';
import type { DiaryEntry } from '../../../types/records';
import { formatMeasurement } from '../measurementText';
import { PhotoGrid } from '../photos/PhotoGrid';

const CARD_PADDING = 14;

const MEASURE_BADGE_STYLES = {
  height: { icon: 'human-male-height', tone: 'info' },
  weight: { icon: 'scale-bathroom', tone: 'success' },
} as const;

function buildMeasurementBadges(entry: DiaryEntry): BadgeProps[] {
  return MEASURES.flatMap(measure => {
    const value = getMeasuredValue(entry, measure);
    if (value === undefined) {
      return [];
    }
    const label = formatMeasurement(value, measure);
    return { ...MEASURE_BADGE_STYLES[measure], label };
  });
}

function UrgentHelpLink(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('UrgentHelp')}
      style={[styles.link, { borderTopColor: colors.divider }]}
    >
      <Icon name="phone-outline" size={18} color={colors.primary} />
      <AppText variant="label" color="primary" style={styles.linkLabel}>
        {t('urgentHelp.title')}
      </AppText>
      <Icon name="chevron-right" color={colors.textSecondary} />
    </Touchable>
  );
}

interface EntryCardProps {
  entry: DiaryEntry;
  birthDate: CalendarDate;
}

export function EntryCard({ entry, birthDate }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatShortAge, joinParts } = useFormatters();
  const navigation = useAppNavigation();
  const age = formatShortAge(getAge(birthDate, entry.date));
  const fullDateAndAge = joinParts([formatDate(entry.date, 'full'), age]);
  const badges = buildMeasurementBadges(entry);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinParts([
          t(`diary.types.${entry.type}`),
          fullDateAndAge,
          entry.text,
          ...badges.map(badge => badge.label),
        ])}
        onPress={() =>
          navigation.navigate('DiaryEntryEditor', {
            childId: entry.childId,
            entryId: entry.id,
          })
        }
        style={styles.summary}
      >
        <AppText variant="caption" color="textSecondary">
          {joinParts([formatDate(entry.date, 'withinMonth'), age])}
        </AppText>
        {entry.text !== '' && (
          <AppText variant={entry.type === 'milestone' ? 'bodyBold' : 'body'}>
            <Highlight text={entry.text} />
          </AppText>
        )}
        {badges.length > 0 && (
          <BadgeRow>
            {badges.map(badge => (
              <Badge key={badge.icon} {...badge} />
            ))}
          </BadgeRow>
        )}
      </Touchable>
      {entry.photoUris.length > 0 && (
        <View style={styles.photos}>
          <PhotoGrid fileNames={entry.photoUris} caption={fullDateAndAge} />
        </View>
      )}
      {entry.type === 'illness' && <UrgentHelpLink />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: 6, padding: CARD_PADDING },
  photos: { marginTop: -SPACING.xs, padding: CARD_PADDING, paddingTop: 0 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: CARD_PADDING,
    borderTopWidth: 1,
  },
  linkLabel: { flex: 1 },
});
