import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { SPACING } from '../../theme/metrics';
import type { SupportSystem } from '../../types/feed';
import { SaveButton } from '../shared/SaveButton';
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
      <View style={styles.header}>
        <CoverThumbnail art={getSystemArt(system)} />
        <AppText variant="bodyBold" style={styles.title}>
          <Highlight text={title} />
        </AppText>
      </View>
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

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingRight: SPACING.xxl,
  },
  title: { flex: 1 },
});
