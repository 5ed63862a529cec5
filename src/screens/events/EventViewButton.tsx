import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  eventViewChanged,
  selectEventView,
} from '../../store/slices/filtersSlice';

const VIEW_ICONS = {
  list: 'format-list-bulleted',
  calendar: 'calendar-month-outline',
} as const;

/** Switches between the list and the month calendar. */
export function EventViewButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherView =
    useAppSelector(selectEventView) === 'list' ? 'calendar' : 'list';
  return (
    <Button
      variant="text"
      isCompact
      icon={VIEW_ICONS[otherView]}
      label={t(`events.views.${otherView}`)}
      onPress={() => dispatch(eventViewChanged(otherView))}
    />
  );
}
