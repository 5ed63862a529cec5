import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { TextSection } from '../../components/TextSection';
import type { ScreenProps } from '../../types/navigation';

export function LicenseTextScreen({
  route,
}: ScreenProps<'LicenseText'>): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('about.licenses')}>
      <ScrollContent>
        <TextSection title={route.params.name} text={route.params.text} />
      </ScrollContent>
    </StackScreen>
  );
}
