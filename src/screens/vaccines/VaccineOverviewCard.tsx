import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge, BadgeRow } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Vaccine } from '../../types/feed';
import { TitleRow } from './TitleRow';
import { useAgeTexts } from './useAgeTexts';

/** A vaccine as a family without a child sees it: overview, doses and ages. */
export function VaccineOverviewCard({
  vaccine,
}: {
  vaccine: Vaccine;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatRecommendedAge } = useAgeTexts();
  return (
    <PressableCard
      onPress={() =>
        navigation.navigate('VaccineDetail', { vaccineId: vaccine.id })
      }
    >
      <TitleRow title={vaccine.name}>
        <Badge
          tone="primary"
          label={t('vaccines.doseCount', { count: vaccine.doses.length })}
        />
      </TitleRow>
      <AppText variant="bodySmall" color="textSecondary" numberOfLines={2}>
        {vaccine.overview}
      </AppText>
      <BadgeRow>
        {vaccine.doses.map(dose => (
          <Badge
            key={dose.index}
            tone="info"
            label={formatRecommendedAge(dose)}
          />
        ))}
      </BadgeRow>
    </PressableCard>
  );
}
