// Polyfills load first: uuid and i18next need APIs that Hermes lacks.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { registerBackgroundTask } from './src/adapters/backgroundFetch';
import { createNativeDependencies } from './src/adapters/createNativeDependencies';
import { App } from './src/App';
import { runBackgroundTask } from './src/store/sharedRuntime';

// Created while the bundle loads, because a background launch mounts no component.
const dependencies = createNativeDependencies();

function Root() {
  return createElement(App, { dependencies });
}

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundTask(
  () => runBackgroundTask(dependencies),
  dependencies.logger,
);
