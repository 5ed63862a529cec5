import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { getGestation } from '../../../domain/gestation';
import {
  getWeightGain,
  type ProfileWithDueDate,
} from '../../../domain/pregnancyWeight';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { useAppSelector } from '../../../store/hooks';
import { selectPregnancyWeights } from '../../../store/selectors/diarySelectors';
import type { CalendarDate } from '../../../types/common';
import { AddButton } from '../AddButton';
import { formatChange, formatValue, UNITS } from '../measurementText';
import { GuidelineCard } from './GuidelineCard';
import { MeasurementList } from './MeasurementList';
import { PregnancyGraphCard } from './PregnancyGraphCard';
import { StatTile, StatTileRow } from './StatTile';

export function PregnancyWeightSection({
  profile,
}: {
  profile: ProfileWithDueDate;
}): ReactElement {
  const { t } = useTranslation();
  const { formatGestation } = useFormatters();
  const navigation = useAppNavigation();
  const weights = useAppSelector(state =>
    selectPregnancyWeights(state, profile.id),
  );
  const [latestWeight] = weights;

  function openEditor(weightId?: string): void {
    navigation.navigate('PregWeightEditor', {
      profileId: profile.id,
      weightId,
    });
  }

  function formatStage(date: CalendarDate): string {
    return formatGestation(getGestation(profile.dueDate, date));
  }

  const addWeightAction: Action = {
    label: t('diary.pregnancy.addWeight'),
    icon: 'plus',
    onPress: () => openEditor(),
  };

  if (!latestWeight) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="hatchingChick"
          title={t('diary.pregnancy.empty.title')}
          message={t('diary.pregnancy.empty.message')}
          action={addWeightAction}
        />
        <GuidelineCard profile={profile} />
      </ScrollContent>
    );
  }

  const gainKg = getWeightGain(profile, latestWeight.value);
  return (
    <>
      <MeasurementList
        title={t('diary.pregnancy.listTitle')}
        measurements={weights}
        measure="weight"
        formatStage={formatStage}
        onOpenRecord={openEditor}
      >
        <StatTileRow>
          <StatTile
            label={t('diary.pregnancy.latestWeight')}
            value={formatValue(latestWeight.value)}
            unit={UNITS.weight}
            caption={formatStage(latestWeight.date)}
          />
          {gainKg !== undefined && (
            <StatTile
              label={t('diary.pregnancy.gain')}
              value={formatChange(gainKg)}
              unit={UNITS.weight}
              caption={t('diary.pregnancy.gainBaseline')}
            />
          )}
        </StatTileRow>
        <PregnancyGraphCard
          profile={profile}
          weights={weights}
          onOpenWeight={openEditor}
        />
        <GuidelineCard profile={profile} />
      </MeasurementList>
      <AddButton {...addWeightAction} />
    </>
  );
}
