import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SKIP_REASONS, type RecordPlan } from '../../domain/backup/restorePlan';

export function SkippedList({
  skipCounts,
}: Pick<RecordPlan, 'skipCounts'>): ReactElement | null {
  const { t } = useTranslation();
  const reasons = SKIP_REASONS.filter(reason => skipCounts[reason]);
  if (reasons.length === 0) {
    return null;
  }
  return (
    <Section title={t('backup.restore.skipped')}>
      <ListGroup>
        {reasons.map(reason => (
          <ListRow
            key={reason}
            icon={reason === 'identical' ? 'check' : 'alert-outline'}
            iconTone={reason === 'identical' ? 'success' : 'warning'}
            title={t('backup.restore.recordCount', {
              count: skipCounts[reason] ?? 0,
            })}
            subtitle={t(`backup.restore.skipReasons.${reason}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
