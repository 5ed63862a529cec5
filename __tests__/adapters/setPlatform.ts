import { Platform } from 'react-native';

/** Sets `Platform.OS` until `jest.restoreAllMocks` or the next call. */
export function setPlatform(platform: 'android' | 'ios'): void {
  jest.replaceProperty(Platform, 'OS', platform);
}
