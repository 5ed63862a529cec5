import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { ConfirmationProvider } from '../components/feedback/ConfirmationProvider';
import { LocaleProvider } from '../i18n/LocaleProvider';
import { useDependencies } from '../ports/dependencies';
import { RenderErrorScreen } from '../screens/launch/RenderErrorScreen';
import { SplashScreen } from '../screens/launch/SplashScreen';
import { StorageErrorScreen } from '../screens/launch/StorageErrorScreen';
import { useAppSelector } from '../store/hooks';
import { selectLanguage } from '../store/selectors/languageSelectors';
import { selectToday } from '../store/slices/clockSlice';
import { selectStorageStatus } from '../store/slices/storageSlice';
import { useTheme } from '../theme/theme';
import { RootNavigator } from './RootNavigator';

function StorageGate(): ReactElement {
  const status = useAppSelector(selectStorageStatus);
  switch (status) {
    case 'loading':
      return <SplashScreen />;
    case 'ready':
      return <RootNavigator />;
    default:
      return <StorageErrorScreen failure={status} />;
  }
}

export function AppRoot(): ReactElement {
  const language = useAppSelector(selectLanguage);
  const today = useAppSelector(selectToday);
  const { logger } = useDependencies();
  const { colorScheme } = useTheme();
  return (
    <LocaleProvider language={language} today={today}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ConfirmationProvider>
        <ErrorBoundary
          fallback={<RenderErrorScreen />}
          onError={error => logger.logError('failed to render a screen', error)}
        >
          <StorageGate />
        </ErrorBoundary>
      </ConfirmationProvider>
    </LocaleProvider>
  );
}
