import type { ReactElement } from 'react';

import { Highlight } from '../../components/Highlight';
import { Illustration } from '../../components/Illustration';
import { ListGroup, ListRow } from '../../components/ListRow';
import type { CatalogEntry } from '../../domain/catalog';
import { localizeItem } from '../../domain/localization';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../i18n/LocaleProvider';
import type { Vaccine } from '../../types/feed';
import { EventCard } from '../events/EventCard';
import { FacilityCard } from '../map/FacilityCard';
import { SalonCard } from '../salons/SalonCard';
import { SystemCard } from '../systems/SystemCard';

function VaccineResult({ vaccine }: { vaccine: Vaccine }): ReactElement {
  const navigation = useAppNavigation();
  const { name, overview } = localizeItem(vaccine, useLanguage());
  return (
    <ListGroup>
      <ListRow
        leading={<Illustration name="syringe" size={32} />}
        title={<Highlight text={name} />}
        subtitle={<Highlight text={overview} />}
        onPress={() =>
          navigation.navigate('VaccineDetail', { vaccineId: vaccine.id })
        }
      />
    </ListGroup>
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
