import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { CoverThumbnail } from '../../components/Cover';
import { Highlight } from '../../components/Highlight';
import type { CatalogEntry } from '../../domain/catalog';
import { localizeItem } from '../../domain/localization';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../i18n/LocaleProvider';
import type { Vaccine } from '../../types/feed';
import { CardHeader } from '../city/CardHeader';
import { EventCard } from '../events/EventCard';
import { FacilityCard } from '../map/FacilityCard';
import { SalonCard } from '../salons/SalonCard';
import { SystemCard } from '../systems/SystemCard';
import { VACCINE_ART } from '../vaccines/vaccineArt';

function VaccineResult({ vaccine }: { vaccine: Vaccine }): ReactElement {
  const navigation = useAppNavigation();
  const { name, overview } = localizeItem(vaccine, useLanguage());
  return (
    <PressableCard
      onPress={() =>
        navigation.navigate('VaccineDetail', { vaccineId: vaccine.id })
      }
    >
      <CardHeader
        thumbnail={<CoverThumbnail art={VACCINE_ART[vaccine.category]} />}
        title={name}
      />
      <AppText variant="bodySmall" color="textSecondary">
        <Highlight text={overview} />
      </AppText>
    </PressableCard>
  );
}

/** The card that an item has in its own list. */
export function CatalogCard({ dataset, item }: CatalogEntry): ReactElement {
  switch (dataset) {
    case 'systems':
      return <SystemCard system={item} />;
    case 'events':
      return <EventCard event={item} />;
    case 'salons':
      return <SalonCard salon={item} />;
    case 'facilities':
      return <FacilityCard facility={item} />;
    case 'vaccines':
      return <VaccineResult vaccine={item} />;
  }
}
