import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { FeedPlaceholder } from '../../components/FeedPlaceholder';
import { SelectSheet } from '../../components/SelectSheet';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useWards } from '../../hooks/useWards';

interface WardSheetProps {
  wardId: string | null;
  onChange: (wardId: string | null) => void;
  onClose: () => void;
}

export function WardSheet({
  wardId,
  onChange,
  onClose,
}: WardSheetProps): ReactElement {
  const { t } = useTranslation();
  const { wardOptions } = useWards();
  const feedStatus = useFeedStatus(['wards']);

  if (feedStatus.availability !== 'ready') {
    return (
      <BottomSheet title={t('common.ward')} onClose={onClose}>
        <FeedPlaceholder status={feedStatus} />
      </BottomSheet>
    );
  }
  return (
    <SelectSheet
      title={t('common.ward')}
      options={[...wardOptions, { value: null, label: t('common.notSet') }]}
      value={wardId}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
