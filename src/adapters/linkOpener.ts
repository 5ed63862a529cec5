import { Linking } from 'react-native';

import type { LinkOpener } from '../ports/externalApps';

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      // iOS also rejects when the user cancels its call confirmation.
      return url.startsWith('tel:') && Linking.canOpenURL(url);
    }
  },
};
