import type { ReactElement } from 'react';

import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { VaccinationRecord } from '../../types/records';
import { useDoseTexts } from './useDoseTexts';

interface VaccinationRowProps {
  record: VaccinationRecord;
  subtitle: string | undefined;
}

export function VaccinationRow({
  record,
  subtitle,
}: VaccinationRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { formatDoseTitle } = useDoseTexts();
  return (
    <ListRow
      leading={<Illustration name="syringe" size={28} />}
      title={formatDoseTitle(record)}
      subtitle={subtitle}
      onPress={() =>
        navigation.navigate('VaccinationEditor', {
          childId: record.childId,
          recordId: record.id,
        })
      }
    />
  );
}
