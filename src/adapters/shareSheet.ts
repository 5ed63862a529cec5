import Share, { type ShareOptions } from 'react-native-share';

import type { ShareResult, ShareSheet } from '../ports/externalApps';
import { toFileUri } from './fileUri';

async function openSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export const shareSheet: ShareSheet = {
  shareText: text => openSheet({ message: text }),
  shareFile: (path, mimeType) =>
    openSheet({ url: toFileUri(path), type: mimeType }),
};
