import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { MissingItemScreen } from '../../components/layout/MissingItemScreen';
import { ListGroup } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useAppSelector } from '../../store/hooks';
import {
  selectLocalizedVaccines,
  selectSelectedSchedule,
} from '../../store/selectors/vaccineSelectors';
import type { Vaccine } from '../../types/feed';
import type { ScreenProps } from '../../types/navigation';
import { ChildDoses } from './ChildDoses';
import { DoctorNote } from './DoctorNote';
import { DoseOverviewRow } from './DoseRow';
import { VACCINE_ART } from './vaccineArt';

function Doses({ vaccine }: { vaccine: Vaccine }): ReactElement {
  const { t } = useTranslation();
  const schedule = useAppSelector(selectSelectedSchedule);
  const scheduled = schedule?.vaccines.find(
    other => other.vaccine.id === vaccine.id,
  );
  if (schedule && scheduled) {
    return <ChildDoses child={schedule.child} scheduled={scheduled} />;
  }
  return (
    <Section title={t('vaccines.detail.doses')}>
      {/* A schedule omits only the alternatives that a record hides. */}
      {schedule && (
        <Banner
          tone="neutral"
          icon="swap-horizontal"
          message={t('vaccines.advice.unusedAlternative', {
            name: schedule.child.name,
          })}
        />
      )}
      <ListGroup>
        {vaccine.doses.map(dose => (
          <DoseOverviewRow key={dose.index} dose={dose} />
        ))}
      </ListGroup>
      <DoctorNote />
    </Section>
  );
}

export function VaccineDetailScreen({
  route,
}: ScreenProps<'VaccineDetail'>): ReactElement {
  const { t } = useTranslation();
  const feedStatus = useFeedStatus(['vaccines']);
  const vaccine = useAppSelector(selectLocalizedVaccines).find(
    ({ id }) => id === route.params.vaccineId,
  );
  if (!vaccine) {
    return (
      <MissingItemScreen
        title={t('common.tabs.Vaccines')}
        feedStatus={feedStatus}
      />
    );
  }
  return (
    <DetailScreen
      art={VACCINE_ART[vaccine.category]}
      title={vaccine.name}
      feedStatus={feedStatus}
      badges={
        <>
          <Badge
            tone="primary"
            label={t(`vaccines.sections.${vaccine.category}`)}
          />
          <Badge
            tone="info"
            label={t('vaccines.doseCount', { count: vaccine.doses.length })}
          />
          {vaccine.isLiveInjected && (
            <Badge tone="neutral" label={t('vaccines.liveVaccine')} />
          )}
        </>
      }
    >
      <AppText selectable color="textSecondary">
        {vaccine.overview}
      </AppText>
      <Doses vaccine={vaccine} />
    </DetailScreen>
  );
}
