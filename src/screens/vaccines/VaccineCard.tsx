import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import type { ChildSchedule } from '../../domain/dueNotices';
import {
  getNextDose,
  getOpenAlternatives,
} from '../../domain/vaccines/doseStatus';
import type { ScheduledVaccine } from '../../domain/vaccines/schedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/slices/clockSlice';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { DoseMarker } from './DoseMarker';
import { DoseStatusBadge, getDisplayStatus } from './DoseStatusBadge';
import { RecordDoseButton } from './RecordDoseButton';
import { TitleRow } from './TitleRow';
import { useDoseTexts } from './useDoseTexts';

interface VaccineCardProps {
  schedule: ChildSchedule;
  scheduled: ScheduledVaccine;
}

/** Returns the lines below the card's title. */
function useSummaryLines({ schedule, scheduled }: VaccineCardProps): string[] {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormatters();
  const { describeDose, formatDeadline } = useDoseTexts();
  const { doses, exemption } = scheduled;
  const nextDose = getNextDose(scheduled);

  if (!nextDose) {
    const lastDate = doses[doses.length - 1]?.record?.date;
    return lastDate
      ? [
          t('vaccines.timing.completed', {
            date: formatDate(lastDate, 'short'),
          }),
        ]
      : [];
  }
  if (exemption) {
    return [];
  }
  const { timing, advice } = describeDose(nextDose);
  const doseLabel = t('vaccines.dose', { index: nextDose.dose.index });
  const names = getOpenAlternatives(scheduled, schedule.vaccines)
    .map(({ name }) => name)
    .join(t('common.listSeparator'));
  // A dose that cannot be caught up shows its last day without opening the detail.
  const hasFinalDeadline = scheduled.vaccine.allowsCatchUp === false;
  return [
    timing && doses.length > 1 ? joinParts([doseLabel, timing]) : timing,
    hasFinalDeadline ? formatDeadline(nextDose) : undefined,
    advice ??
      (names ? t('vaccines.advice.alternatives', { names }) : undefined),
  ].filter(line => line !== undefined);
}

/** One vaccine of a child's schedule, led by its next dose. */
export function VaccineCard({
  schedule,
  scheduled,
}: VaccineCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const summaryLines = useSummaryLines({ schedule, scheduled });
  const isExempt = scheduled.exemption !== undefined;
  const nextDose = getNextDose(scheduled);
  const markers = scheduled.doses.map(dose => ({
    doseIndex: dose.dose.index,
    status: getDisplayStatus(dose, isExempt, today),
  }));
  const markersLabel = markers
    .map(
      ({ doseIndex, status }) =>
        `${t('vaccines.dose', { index: doseIndex })}: ${t(`vaccines.statuses.${status}`)}`,
    )
    .join(t('common.listSeparator'));

  function openDetail(): void {
    navigation.navigate('VaccineDetail', { vaccineId: scheduled.vaccine.id });
  }

  return (
    <Card style={styles.card}>
      <Touchable onPress={openDetail} style={styles.summary}>
        <TitleRow title={scheduled.vaccine.name}>
          <DoseStatusBadge
            status={
              nextDose ? getDisplayStatus(nextDose, isExempt, today) : 'done'
            }
          />
        </TitleRow>
        {summaryLines.map(line => (
          <AppText key={line} variant="caption" color="textSecondary">
            {line}
          </AppText>
        ))}
      </Touchable>
      <View style={styles.footer}>
        <Touchable
          aria-label={markersLabel}
          onPress={openDetail}
          style={styles.markers}
        >
          {markers.map(marker => (
            <DoseMarker key={marker.doseIndex} {...marker} />
          ))}
        </Touchable>
        {nextDose && nextDose.state !== 'upcoming' && !isExempt && (
          <RecordDoseButton
            isNext
            childId={schedule.child.id}
            dose={nextDose}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingBottom: SPACING.md },
  summary: {
    gap: 2,
    paddingTop: 14,
    paddingBottom: 6,
    paddingHorizontal: 14,
    minHeight: MIN_TOUCH_SIZE,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 14,
  },
  markers: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
  },
});
