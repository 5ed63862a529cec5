import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from './components/feedback/ToastProvider';
import { AppRoot } from './navigation/AppRoot';
import {
  DependenciesContext,
  type AppDependencies,
} from './ports/dependencies';
import { SplashScreen } from './screens/launch/SplashScreen';
import { RuntimeProvider } from './store/RuntimeProvider';

export function App({
  dependencies,
}: {
  dependencies: AppDependencies;
}): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ToastProvider>
            <RuntimeProvider fallback={<SplashScreen />}>
              <AppRoot />
            </RuntimeProvider>
          </ToastProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
