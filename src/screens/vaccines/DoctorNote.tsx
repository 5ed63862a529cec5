import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

export function DoctorNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner tone="info" icon="stethoscope" message={t('vaccines.doctorNote')} />
  );
}
