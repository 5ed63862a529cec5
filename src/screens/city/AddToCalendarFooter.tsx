import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PermissionBanner } from '../../components/PermissionBanner';

interface AddToCalendarFooterProps {
  label: string;
  isAdded: boolean;
  isDenied: boolean;
  onAdd: () => void;
}

export function AddToCalendarFooter({
  label,
  isAdded,
  isDenied,
  onAdd,
}: AddToCalendarFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {isDenied && <PermissionBanner permission="calendar" />}
      <Button
        variant={isAdded ? 'secondary' : 'primary'}
        icon={isAdded ? 'calendar-check' : 'calendar-plus'}
        label={isAdded ? t('city.deviceCalendar.added') : label}
        isDisabled={isAdded}
        onPress={onAdd}
      />
    </>
  );
}
