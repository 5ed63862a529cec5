import { memo, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Badge, BadgeRow } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { CoverThumbnail } from '../../components/Cover';
import { Highlight } from '../../components/Highlight';
import { localizeItem } from '../../domain/localization';
import { useAgeBandTexts } from '../../hooks/useAgeBandTexts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWards } from '../../hooks/useWards';
import { useLanguage } from '../../i18n/LocaleProvider';
import type { SupportSystem } from '../../types/feed';
import { CardHeader } from '../city/CardHeader';
import { SaveButton } from '../common/SaveButton';
import { PurposeBadges } from './PurposeBadges';
import { getSystemArt } from './systemArt';

export const SystemCard = memo(function SystemCard({
  system,
}: {
  system: SupportSystem;
}): ReactElement {
  const navigation = useAppNavigation();
  const { formatWards } = useWards();
  const { ageLabel } = useAgeBandTexts(system.ageBands);
  const { title, summary } = localizeItem(system, useLanguage());

  return (
    <PressableCard
      onPress={() =>
        navigation.navigate('SystemDetail', { systemId: system.id })
      }
      cornerControl={
        <SaveButton
          variant="plain"
          dataset="systems"
          itemId={system.id}
          title={title}
        />
      }
    >
      <CardHeader
        thumbnail={<CoverThumbnail art={getSystemArt(system)} />}
        title={title}
      />
      {summary ? (
        <AppText variant="bodySmall" color="textSecondary">
          <Highlight text={summary} />
        </AppText>
      ) : null}
      <BadgeRow>
        <PurposeBadges purposes={system.purposes} />
        <Badge tone="info" label={ageLabel} />
        <Badge tone="neutral" label={formatWards(system.wards)} />
      </BadgeRow>
    </PressableCard>
  );
});
