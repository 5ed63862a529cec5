import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';

export function BackButton({
  isEditor = false,
}: {
  isEditor?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isEditor ? 'close' : 'arrow-left'}
      accessibilityLabel={t(isEditor ? 'common.close' : 'common.back')}
      onPress={navigation.goBack}
    />
  );
}
