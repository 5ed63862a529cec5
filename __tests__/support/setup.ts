import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// @react-navigation/stack reads the deprecated InteractionManager when it is
// imported, and React Native warns about the first read.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
Reflect.get(jest.requireActual('react-native'), 'InteractionManager');
warnSpy.mockRestore();

configure({ asyncUtilTimeout: 15_000 });
