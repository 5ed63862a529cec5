import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import type { Purpose } from '../../types/feed';

export function PurposeBadges({
  purposes,
}: {
  purposes: Purpose[];
}): ReactElement[] {
  const { t } = useTranslation();
  return purposes.map(purpose => (
    <Badge
      key={purpose}
      tone="primary"
      label={t(`systems.purposes.${purpose}`)}
    />
  ));
}
