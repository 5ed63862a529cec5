import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getNextDose } from '../../domain/vaccines/doseStatus';
import type {
  ScheduledDose,
  ScheduledVaccine,
} from '../../domain/vaccines/schedule';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/slices/clockSlice';
import { SPACING } from '../../theme/metrics';
import type { Dose } from '../../types/feed';
import { ActionRow } from './ActionRow';
import { DoseMarker } from './DoseMarker';
import {
  DoseStatusBadge,
  getDisplayStatus,
  type DisplayStatus,
} from './DoseStatusBadge';
import { RecordDoseButton } from './RecordDoseButton';
import { TitleRow } from './TitleRow';
import { useAgeTexts } from './useAgeTexts';
import { useDoseTexts } from './useDoseTexts';

function Caption({ text }: { text: string | undefined }): ReactElement | null {
  return text ? (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  ) : null;
}

interface DoseRowProps {
  doseIndex: number;
  /** Absent when the row is not about a child. */
  status?: DisplayStatus;
  children: ReactNode;
}

function DoseRow({ doseIndex, status, children }: DoseRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <DoseMarker doseIndex={doseIndex} status={status ?? 'upcoming'} />
      <View style={styles.body}>
        <TitleRow title={t('vaccines.dose', { index: doseIndex })}>
          {status && <DoseStatusBadge status={status} />}
        </TitleRow>
        {children}
      </View>
    </View>
  );
}

/** A dose with the ages that apply to every child. */
export function DoseOverviewRow({ dose }: { dose: Dose }): ReactElement {
  const { formatUsualAge, formatAgeLimit } = useAgeTexts();
  return (
    <DoseRow doseIndex={dose.index}>
      <AppText variant="bodySmall">{formatUsualAge(dose)}</AppText>
      <Caption text={formatAgeLimit(dose)} />
    </DoseRow>
  );
}

interface ChildDoseRowProps {
  childId: string;
  scheduled: ScheduledVaccine;
  dose: ScheduledDose;
}

/** A dose with one child's state, dates and record. */
export function ChildDoseRow({
  childId,
  scheduled,
  dose,
}: ChildDoseRowProps): ReactElement {
  const { formatUsualAge } = useAgeTexts();
  const { describeDose, formatDeadline } = useDoseTexts();
  const today = useAppSelector(selectToday);
  const status = getDisplayStatus(
    dose,
    scheduled.exemption !== undefined,
    today,
  );
  const { timing, advice } = describeDose(dose);
  const timingText = timing ? (
    <AppText variant="label">{timing}</AppText>
  ) : null;
  const usualAge = <Caption text={formatUsualAge(dose.dose)} />;
  const button = (
    <RecordDoseButton
      childId={childId}
      dose={dose}
      isNext={dose === getNextDose(scheduled)}
    />
  );

  function renderDetails(): ReactElement {
    if (status === 'notNeeded') {
      return usualAge;
    }
    if (dose.record) {
      return (
        <>
          <ActionRow button={button}>
            {timingText}
            {usualAge}
          </ActionRow>
          <Caption text={dose.record.note} />
        </>
      );
    }
    return (
      <>
        {timingText}
        {advice ? <AppText variant="bodySmall">{advice}</AppText> : null}
        <ActionRow button={button}>
          {usualAge}
          <Caption text={formatDeadline(dose)} />
        </ActionRow>
      </>
    );
  }

  return (
    <DoseRow doseIndex={dose.dose.index} status={status}>
      {renderDetails()}
    </DoseRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  body: { flex: 1, gap: SPACING.xs, paddingTop: 3 },
});
