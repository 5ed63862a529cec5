import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

interface RecordButtonProps {
  /** Names the dose or checkup for screen readers. */
  title: string;
  hasRecord: boolean;
  isDueNow: boolean;
  onPress: () => void;
}

/** "Record date", or "Edit" once there is a record. */
export function RecordButton({
  title,
  hasRecord,
  isDueNow,
  onPress,
}: RecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(hasRecord ? 'vaccines.edit' : 'vaccines.recordDate');
  const unrecordedVariant = isDueNow ? 'primary' : 'secondary';
  return (
    <Button
      isCompact
      variant={hasRecord ? 'text' : unrecordedVariant}
      icon={hasRecord ? 'pencil-outline' : undefined}
      label={label}
      accessibilityLabel={`${label}: ${title}`}
      onPress={onPress}
    />
  );
}
