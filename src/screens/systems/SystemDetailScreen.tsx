import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { MissingItemScreen } from '../../components/layout/MissingItemScreen';
import { ListGroup, ListRow } from '../../components/ListRow';
import { TextSection } from '../../components/TextSection';
import { toCityTime } from '../../domain/cityTime';
import { localizeItem } from '../../domain/localization';
import { useAgeBandTexts } from '../../hooks/useAgeBandTexts';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useWards } from '../../hooks/useWards';
import { useFormatters, useLanguage } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectSystems } from '../../store/selectors/feedSelectors';
import { selectCityUtcOffsetMinutes } from '../../store/slices/clockSlice';
import type { SupportSystem } from '../../types/feed';
import type { FeedStatus } from '../../types/feedStatus';
import type { ScreenProps } from '../../types/navigation';
import { SaveButton } from '../common/SaveButton';
import { PurposeBadges } from './PurposeBadges';
import { getSystemArt } from './systemArt';

interface SystemDetailProps {
  /** Already localized. */
  system: SupportSystem;
  feedStatus: FeedStatus;
}

function SystemDetail({ system, feedStatus }: SystemDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatWards } = useWards();
  const { callPhone, openUrl, shareLines } = useExternalApps();
  const { ageLabel, matchLabel } = useAgeBandTexts(system.ageBands);
  const utcOffsetMinutes = useAppSelector(selectCityUtcOffsetMinutes);
  const updatedDate = toCityTime(
    Date.parse(system.updatedAt),
    utcOffsetMinutes,
  ).date;
  const { title, summary, contact, phone, url } = system;

  return (
    <DetailScreen
      art={getSystemArt(system)}
      title={title}
      badges={<PurposeBadges purposes={system.purposes} />}
      feedStatus={feedStatus}
      headerControls={
        <>
          <IconButton
            icon="share-variant-outline"
            accessibilityLabel={t('common.share')}
            onPress={() => shareLines([title, summary, contact, phone, url])}
          />
          <SaveButton dataset="systems" itemId={system.id} title={title} />
        </>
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
      {summary ? <AppText color="textSecondary">{summary}</AppText> : null}
      <ListGroup>
        <ListRow
          icon="baby-face-outline"
          title={ageLabel}
          subtitle={matchLabel}
        />
        <ListRow icon="map-marker-outline" title={formatWards(system.wards)} />
        {contact ? (
          <ListRow
            icon="office-building-outline"
            title={contact}
            subtitle={t('systems.contact')}
          />
        ) : null}
        {phone ? (
          <ListRow
            icon="phone-outline"
            title={phone}
            subtitle={t('systems.tapToCall')}
            onPress={() => callPhone(phone)}
          />
        ) : null}
      </ListGroup>
      <TextSection title={t('systems.about')} text={system.body} />
      <TextSection title={t('systems.eligibility')} text={system.eligibility} />
      <TextSection title={t('systems.howToApply')} text={system.howToApply} />
      <AppText variant="caption" color="textSecondary">
        {t('systems.updated', { date: formatDate(updatedDate, 'full') })}
      </AppText>
    </DetailScreen>
  );
}

export function SystemDetailScreen({
  route,
}: ScreenProps<'SystemDetail'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const feedStatus = useFeedStatus(['systems']);
  const system = useAppSelector(state =>
    selectSystems(state).find(({ id }) => id === route.params.systemId),
  );
  return system ? (
    <SystemDetail
      system={localizeItem(system, language)}
      feedStatus={feedStatus}
    />
  ) : (
    <MissingItemScreen
      title={t('city.sections.systems')}
      feedStatus={feedStatus}
    />
  );
}
