import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { PictureTabs } from '../../components/PictureTabs';
import { useAppSelector } from '../../store/hooks';
import { selectFilterReplacementCount } from '../../store/slices/filtersSlice';
import type { IllustrationName } from '../../theme/illustrations';
import type { CitySection, TabScreenProps } from '../../types/navigation';
import { EventList } from '../events/EventList';
import { SalonList } from '../salons/SalonList';
import { SavedList } from '../saved/SavedList';
import { SystemList } from '../systems/SystemList';

interface Section {
  value: CitySection;
  illustration: IllustrationName;
  List: ComponentType;
}

const SECTIONS: [Section, ...Section[]] = [
  { value: 'systems', illustration: 'handshake', List: SystemList },
  { value: 'events', illustration: 'balloon', List: EventList },
  { value: 'salons', illustration: 'teddyBear', List: SalonList },
  { value: 'saved', illustration: 'sparklingHeart', List: SavedList },
];

export function CityScreen({
  navigation,
  route,
}: TabScreenProps<'City'>): ReactElement {
  const { t } = useTranslation();
  const filterReplacementCount = useAppSelector(selectFilterReplacementCount);
  const { value, List } =
    SECTIONS.find(section => section.value === route.params?.section) ??
    SECTIONS[0];
  return (
    <Screen>
      <PictureTabs
        tabs={SECTIONS.map(section => ({
          ...section,
          label: t(`city.sections.${section.value}`),
        }))}
        value={value}
        onChange={section => navigation.setParams({ section })}
      />
      <List key={filterReplacementCount} />
    </Screen>
  );
}
