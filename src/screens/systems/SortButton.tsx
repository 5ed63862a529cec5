import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SelectSheet } from '../../components/SelectSheet';
import { SYSTEM_SORT_ORDERS } from '../../domain/systems';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectSystemSortOrder,
  systemSortOrderChanged,
} from '../../store/slices/filtersSlice';

export function SortButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sortOrder = useAppSelector(selectSystemSortOrder);
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`systems.sortOrders.${sortOrder}`);
  return (
    <>
      <Button
        variant="text"
        isCompact
        icon="swap-vertical"
        label={label}
        accessibilityLabel={`${t('systems.sortBy')}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('systems.sortBy')}
          options={SYSTEM_SORT_ORDERS.map(value => ({
            value,
            label: t(`systems.sortOrders.${value}`),
          }))}
          value={sortOrder}
          onChange={value => dispatch(systemSortOrderChanged(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
