import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useLanguage } from '../../i18n/LocaleProvider';
import { useDependencies } from '../../ports/dependencies';
import type { ScreenProps } from '../../types/navigation';
import { ScreenIntro } from './ScreenIntro';

const LOCAL_TOPICS = [
  ['records', 'shield-lock-outline'],
  ['notifications', 'bell-outline'],
  ['cloud', 'cloud-off-outline'],
] as const;

const OUTGOING_TOPICS = [
  ['feed', 'download-outline'],
  ['route', 'routes'],
  ['map', 'map-outline'],
  ['sharing', 'share-variant-outline'],
] as const;

const CREDITS = [
  'growth',
  'weightGain',
  'vaccines',
  'checkups',
  'wards',
] as const;

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { config } = useDependencies();
  const language = useLanguage();
  const { openUrl } = useExternalApps();
  return (
    <StackScreen title={t('about.title')}>
      <ScrollContent>
        <ScreenIntro
          illustration="tulip"
          title={t('about.appName')}
          message={t('about.nameOrigin')}
        />
        <ListGroup>
          <ListRow title={t('about.version')} value={config.appVersion} />
          <ListRow title={t('about.area')} value={config.cityName[language]} />
          <ListRow
            title={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
        <Section title={t('about.local.title')}>
          <ListGroup>
            {LOCAL_TOPICS.map(([topic, icon]) => (
              <ListRow
                key={topic}
                icon={icon}
                iconTone="success"
                title={t(`about.local.${topic}.title`)}
                subtitle={t(`about.local.${topic}.text`)}
              />
            ))}
          </ListGroup>
        </Section>
        <Section title={t('about.outgoing.title')}>
          <ListGroup>
            {OUTGOING_TOPICS.map(([topic, icon]) => (
              <ListRow
                key={topic}
                icon={icon}
                iconTone="info"
                title={t(`about.outgoing.${topic}.title`)}
                subtitle={t(`about.outgoing.${topic}.text`)}
              />
            ))}
          </ListGroup>
        </Section>
        <Section title={t('about.credits.title')}>
          <ListGroup>
            {CREDITS.map(credit => (
              <ListRow
                key={credit}
                title={t(`about.credits.${credit}.title`)}
                subtitle={t(`about.credits.${credit}.text`)}
              />
            ))}
            <ListRow
              title={t('about.credits.roads.title')}
              subtitle={t('about.credits.roads.text')}
              onPress={() => openUrl(OPENSTREETMAP_COPYRIGHT_URL)}
            />
          </ListGroup>
          <Banner
            tone="info"
            icon="stethoscope"
            message={t('about.medicalNote')}
          />
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
