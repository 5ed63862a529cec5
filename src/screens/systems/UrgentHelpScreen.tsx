import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FeedPlaceholder } from '../../components/FeedPlaceholder';
import { Illustration } from '../../components/Illustration';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { localizeItem } from '../../domain/localization';
import { AMBULANCE_PHONE } from '../../domain/phone';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useLanguage } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectEmergencySystems } from '../../store/selectors/systemSelectors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { SupportSystem } from '../../types/feed';

function AmbulanceCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { callPhone } = useExternalApps();
  return (
    <Card style={[styles.ambulanceCard, { borderColor: colors.error }]}>
      <View style={styles.ambulanceHeader}>
        <Illustration name="ambulance" size={44} />
        <AppText variant="bodyBold" style={styles.ambulanceText}>
          {t('urgentHelp.intro')}
        </AppText>
      </View>
      <Button
        variant="destructive"
        icon="phone"
        label={t('systems.call', { phone: AMBULANCE_PHONE })}
        onPress={() => callPhone(AMBULANCE_PHONE)}
      />
    </Card>
  );
}

function HelplineCard({ system }: { system: SupportSystem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { callPhone } = useExternalApps();
  const { title, summary, phone } = localizeItem(system, useLanguage());
  return (
    <Card style={styles.helplineCard}>
      <ListRow
        title={title}
        subtitle={summary}
        onPress={() =>
          navigation.navigate('SystemDetail', { systemId: system.id })
        }
      />
      {phone ? (
        <Button
          icon="phone"
          label={t('systems.call', { phone })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </Card>
  );
}

function Helplines(): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const systems = useAppSelector(selectEmergencySystems);
  if (systems.length === 0) {
    return (
      <EmptyState
        illustration="stethoscope"
        title={t('urgentHelp.empty.title')}
        message={t('urgentHelp.empty.message')}
      />
    );
  }
  return systems.map(system => (
    <HelplineCard key={system.id} system={system} />
  ));
}

export function UrgentHelpScreen(): ReactElement {
  const { t } = useTranslation();
  const feedStatus = useFeedStatus(['systems']);
  return (
    <StackScreen title={t('urgentHelp.title')}>
      <ScrollContent feedStatus={feedStatus}>
        <AmbulanceCard />
        {feedStatus.availability === 'ready' ? (
          <>
            <Helplines />
            <OfflineBanner status={feedStatus} />
          </>
        ) : (
          <FeedPlaceholder status={feedStatus} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  ambulanceCard: { gap: SPACING.md, borderWidth: 1.5 },
  ambulanceHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  ambulanceText: { flex: 1 },
  helplineCard: { gap: 2, paddingTop: SPACING.xs },
});
