import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useWards } from '../../hooks/useWards';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectHomeWard,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import { WardSheet } from './WardSheet';

/** Shows and changes the ward in the settings. */
export function HomeWardRow({ subtitle }: { subtitle?: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wardId = useAppSelector(selectHomeWard) ?? null;
  const { getWardName } = useWards();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title={t('launch.yourWard')}
        subtitle={subtitle}
        value={wardId ? getWardName(wardId) : t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <WardSheet
          wardId={wardId}
          onChange={ward =>
            dispatch(settingsChanged({ ward: ward ?? undefined }))
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
