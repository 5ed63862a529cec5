import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { CoverArt } from '../../components/Cover';
import { IconButton } from '../../components/IconButton';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { MissingItemScreen } from '../../components/layout/MissingItemScreen';
import { ListGroup, ListRow } from '../../components/ListRow';
import { toCalendarDate } from '../../domain/calendarDate';
import { getNoticeItemId } from '../../domain/inbox';
import { localizeItem } from '../../domain/localization';
import { useAgeBandTexts } from '../../hooks/useAgeBandTexts';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useWards } from '../../hooks/useWards';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNotices } from '../../store/selectors/feedSelectors';
import { inboxItemsRead } from '../../store/slices/inboxSlice';
import type { Notice } from '../../types/feed';
import type { FeedStatus } from '../../types/feedStatus';
import type { ScreenProps } from '../../types/navigation';

const NOTICE_ART: CoverArt = {
  gradient: ['sky', 'pink'],
  illustrations: ['megaphone', 'houseWithGarden', 'sparkles'],
};

interface NoticeDetailProps {
  /** Already localized. */
  notice: Notice;
  feedStatus: FeedStatus;
}

function NoticeDetail({ notice, feedStatus }: NoticeDetailProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatFieldDate } = useFormatters();
  const { formatWards } = useWards();
  const { openUrl, shareLines } = useExternalApps();
  const { ageLabel, matchLabel } = useAgeBandTexts(notice.targetAgeBands);
  const { id, title, body, url } = notice;

  useEffect(() => {
    dispatch(inboxItemsRead([getNoticeItemId(id)]));
  }, [dispatch, id]);

  return (
    <DetailScreen
      art={NOTICE_ART}
      title={title}
      badges={<Badge tone="primary" label={t('notifications.cityNotice')} />}
      feedStatus={feedStatus}
      headerControls={
        <IconButton
          icon="share-variant-outline"
          accessibilityLabel={t('common.share')}
          onPress={() => shareLines([title, body, url])}
        />
      }
      footer={
        url ? (
          <Button
            icon="open-in-new"
            label={t('systems.openPage')}
            onPress={() => openUrl(url)}
          />
        ) : null
      }
    >
      {body ? (
        <Card>
          <AppText selectable>{body}</AppText>
        </Card>
      ) : null}
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={formatFieldDate(
            toCalendarDate(Date.parse(notice.publishedAt)),
          )}
          subtitle={t('notifications.notices.published')}
        />
        <ListRow icon="map-marker-outline" title={formatWards(notice.wards)} />
        <ListRow
          icon="baby-face-outline"
          title={ageLabel}
          subtitle={matchLabel}
        />
      </ListGroup>
    </DetailScreen>
  );
}

export function NoticeDetailScreen({
  route,
}: ScreenProps<'NoticeDetail'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const feedStatus = useFeedStatus(['notices']);
  const notice = useAppSelector(state =>
    selectNotices(state).find(({ id }) => id === route.params.noticeId),
  );
  return notice ? (
    <NoticeDetail
      notice={localizeItem(notice, language)}
      feedStatus={feedStatus}
    />
  ) : (
    <MissingItemScreen
      title={t('notifications.cityNotice')}
      feedStatus={feedStatus}
    />
  );
}
