import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { PictureTabs } from '../../components/PictureTabs';
import type { IllustrationName } from '../../theme/illustrations';
import type { CitySection, TabScreenProps } from '../../types/navigation';
import { SystemList } from '../systems/SystemList';

interface Section {
  value: CitySection;
  illustration: IllustrationName;
  List: ComponentType;
}

const SECTIONS: [Section, ...Section[]] = [
  { value: 'systems', illustration: 'handshake', List: SystemList },
];

export function CityScreen({
  navigation,
  route,
}: TabScreenProps<'City'>): ReactElement {
  const { t } = useTranslation();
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
      <List />
    </Screen>
  );
}
