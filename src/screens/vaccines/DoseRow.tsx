import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getNextDose } from '../../domain/vaccines/doseStatus';
import type {
  ScheduledDose,
  ScheduledVaccine,
} from '../../domain/vaccines/schedule';
import { useFormatters } from '../../i18n/LocaleProvider';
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
  dose: Dose;
  /** Absent when the row is not about a child. */
  status?: DisplayStatus;
  children?: ReactNode;
}

/** A dose with its recommended ages. */
export function DoseRow({
  dose,
  status,
  children,
}: DoseRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAgeWindow } = useAgeTexts();
  return (
    <View style={styles.row}>
      <DoseMarker doseIndex={dose.index} status={status ?? 'upcoming'} />
      <View style={styles.body}>
        <TitleRow title={t('vaccines.dose', { index: dose.index })}>
          {status && <DoseStatusBadge status={status} />}
        </TitleRow>
        <Caption text={formatAgeWindow(dose)} />
        {children}
      </View>
    </View>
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
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timing, advice } = useDoseTexts().describeDose(dose);
  const today = useAppSelector(selectToday);
  const status = getDisplayStatus(
    dose,
    scheduled.exemption !== undefined,
    today,
  );
  const { maxDate } = dose.window;
  const isWindowOpen =
    maxDate !== undefined &&
    maxDate >= today &&
    !dose.record &&
    !dose.hasPeriodEnded;

  return (
    <DoseRow dose={dose.dose} status={status}>
      {status !== 'notNeeded' && (
        <ActionRow
          button={
            <RecordDoseButton
              childId={childId}
              dose={dose}
              isNext={dose === getNextDose(scheduled)}
            />
          }
        >
          {timing ? <AppText variant="label">{timing}</AppText> : null}
          {isWindowOpen && (
            <Caption
              text={t('vaccines.timing.until', {
                date: formatDate(maxDate, 'short'),
              })}
            />
          )}
          <Caption text={dose.record?.note ?? advice} />
        </ActionRow>
      )}
    </DoseRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  body: { flex: 1, gap: SPACING.xs, paddingTop: 3 },
});
