import { getNoticeItemId } from '../../domain/inbox';
import { localizeItem } from '../../domain/localization';
import { isNoticeForFamily } from '../../domain/notices';
import type { NotificationTarget } from '../../domain/notificationTarget';
import { createI18n } from '../../i18n/createI18n';
import type { Notice } from '../../types/feed';
import { selectNotices } from '../selectors/feedSelectors';
import { selectLanguage } from '../selectors/languageSelectors';
import { selectAlertAudience } from '../selectors/noticeSelectors';
import { noticeBaselineSet, noticesSeen } from '../slices/inboxSlice';
import type { AppThunk } from '../types';

/**
 * Passes the cache's unseen notices to the poller. "New" is decided by id, so
 * neither the phone's clock nor a backdated `publishedAt` affects it.
 */
export function deliverNewNotices(): AppThunk<void> {
  return (dispatch, getState, { noticePoller }) => {
    const { seenNoticeIds, needsNoticeBaseline } = getState().inbox;
    const notices = selectNotices(getState());
    const newNotices = notices.filter(({ id }) => !seenNoticeIds.includes(id));
    if (needsNoticeBaseline) {
      dispatch(noticeBaselineSet());
    } else {
      newNotices.forEach(notice => noticePoller.deliverNotice(notice));
    }
    // Those on other topics too: a later subscription must not alert for them.
    if (newNotices.length > 0) {
      dispatch(noticesSeen(notices.map(({ id }) => id)));
    }
  };
}

/** Marks `notice` as seen, and returns whether it must alert. */
export function acceptNotice(notice: Notice): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (getState().inbox.seenNoticeIds.includes(notice.id)) {
      return false;
    }
    dispatch(noticesSeen([notice.id]));
    const audience = selectAlertAudience(getState());
    return audience !== null && isNoticeForFamily(notice, audience);
  };
}

export function showNoticeAlert(notice: Notice): AppThunk {
  return (_dispatch, getState, { scheduler }) => {
    const language = selectLanguage(getState());
    const { t } = createI18n(language);
    const { title, body } = localizeItem(notice, language);
    const data: NotificationTarget = { kind: 'notice', itemId: notice.id };
    return scheduler.showNotification({
      id: getNoticeItemId(notice.id),
      title,
      body,
      channel: { id: 'notices', name: t('notifications.cityNotices') },
      data,
    });
  };
}
