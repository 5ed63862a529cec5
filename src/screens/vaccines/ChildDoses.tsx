import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useToast } from '../../components/feedback/ToastProvider';
import { ListGroup } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { getNextDose } from '../../domain/vaccines/doseStatus';
import type { ScheduledVaccine } from '../../domain/vaccines/schedule';
import { useDependencies } from '../../ports/dependencies';
import { useAppDispatch } from '../../store/hooks';
import { toggleVaccineExemption } from '../../store/thunks/vaccineThunks';
import type { Child } from '../../types/records';
import { DoctorNote } from './DoctorNote';
import { ChildDoseRow } from './DoseRow';

interface ChildDosesProps {
  child: Child;
  scheduled: ScheduledVaccine;
}

function ExemptionButton({ child, scheduled }: ChildDosesProps): ReactElement {
  const { t } = useTranslation();
  const { logger } = useDependencies();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isExempt = scheduled.exemption !== undefined;

  async function toggleExemption(): Promise<void> {
    try {
      await dispatch(toggleVaccineExemption(child.id, scheduled.vaccine.id));
    } catch (error) {
      logger.logError('failed to toggle a vaccine exemption', error);
      showToast({ tone: 'error', message: t('common.failures.save') });
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={isExempt ? 'bell-outline' : 'bell-off-outline'}
        label={t(
          isExempt
            ? 'vaccines.detail.markNeeded'
            : 'vaccines.detail.markNotNeeded',
        )}
        onPress={toggleExemption}
      />
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t(
          isExempt
            ? 'vaccines.detail.notNeeded'
            : 'vaccines.detail.notNeededHint',
          { name: child.name },
        )}
      </AppText>
    </>
  );
}

export function ChildDoses({
  child,
  scheduled,
}: ChildDosesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('vaccines.detail.childDoses', { name: child.name })}>
      <ListGroup>
        {scheduled.doses.map(dose => (
          <ChildDoseRow
            key={dose.dose.index}
            childId={child.id}
            scheduled={scheduled}
            dose={dose}
          />
        ))}
      </ListGroup>
      <DoctorNote />
      {getNextDose(scheduled) && (
        <ExemptionButton child={child} scheduled={scheduled} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
