import type { ReactElement } from 'react';

import { toDoseReference } from '../../domain/vaccines/doseReference';
import { isDueNow } from '../../domain/vaccines/doseStatus';
import type { ScheduledDose } from '../../domain/vaccines/schedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/slices/clockSlice';
import { RecordButton } from './RecordButton';
import { useDoseTexts } from './useDoseTexts';

interface RecordDoseButtonProps {
  childId: string;
  dose: ScheduledDose;
  /** Only the next dose of a series is emphasized. */
  isNext: boolean;
}

export function RecordDoseButton({
  childId,
  dose,
  isNext,
}: RecordDoseButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const { formatDoseTitle } = useDoseTexts();
  return (
    <RecordButton
      title={formatDoseTitle(toDoseReference(dose))}
      hasRecord={dose.record !== undefined}
      isDueNow={isNext && isDueNow(dose, today)}
      onPress={() =>
        navigation.navigate('VaccinationEditor', {
          childId,
          recordId: dose.record?.id,
          vaccineId: dose.vaccine.id,
          doseIndex: dose.dose.index,
        })
      }
    />
  );
}
