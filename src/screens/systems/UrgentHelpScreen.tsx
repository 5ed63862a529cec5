import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FeedPlaceholder } from '../../components/FeedPlaceholder';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { localizeItem } from '../../domain/localization';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFeedStatus } from '../../hooks/useFeedStatus';
import { useLanguage } from '../../i18n/LocaleProvider';
import { useAppSelector } from '../../store/hooks';
import { selectEmergencySystems } from '../../store/selectors/systemSelectors';
import type { SupportSystem } from '../../types/feed';

function HelplineCard({ system }: { system: SupportSystem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { callPhone } = useExternalApps();
  const { title, summary, phone } = localizeItem(system, useLanguage());
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {summary}
      </AppText>
      {phone ? (
        <Button
          icon="phone"
          label={t('systems.call', { phone })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      <Button
        variant="text"
        isCompact
        label={t('urgentHelp.details')}
        accessibilityLabel={`${t('urgentHelp.details')}: ${title}`}
        onPress={() =>
          navigation.navigate('SystemDetail', { systemId: system.id })
        }
      />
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
        <Banner tone="error" icon="ambulance" message={t('urgentHelp.intro')} />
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
