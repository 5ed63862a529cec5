import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '../domain/calendarDate';
import type { InboxItem } from '../domain/inbox';
import { localizeItem } from '../domain/localization';
import { useFormatters, useLanguage } from '../i18n/LocaleProvider';
import {
  formatReminderGroup,
  type NotificationText,
} from '../i18n/reminderTexts';
import { useAppSelector } from '../store/hooks';
import { selectChildren } from '../store/selectors/profileSelectors';
import { useWards } from './useWards';

interface InboxItemText extends NotificationText {
  /** "Today · All wards". */
  caption: string;
}

export function useInboxItemText(item: InboxItem): InboxItemText {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatters = useFormatters();
  const { formatWards } = useWards();
  const children = useAppSelector(selectChildren);
  const { formatRelativeDate, formatTimeRange, joinParts } = formatters;
  const date = formatRelativeDate(toCalendarDate(item.receivedAt), 'short');

  switch (item.kind) {
    case 'notice': {
      const { title, body, wards } = localizeItem(item.notice, language);
      return { title, body, caption: joinParts([date, formatWards(wards)]) };
    }
    case 'reminder':
      return {
        ...formatReminderGroup(item.group, children, { t, formatters }),
        caption: joinParts([date, t('notifications.reminder.label')]),
      };
    case 'cancellation':
      return {
        title: t('notifications.cancellation.title', {
          name: localizeItem(item.salon, language).name,
        }),
        body: joinParts([
          formatRelativeDate(item.session.date, 'medium'),
          formatTimeRange(item.session.startTime, item.session.endTime),
        ]),
        caption: joinParts([date, t('notifications.cancellation.label')]),
      };
  }
}
