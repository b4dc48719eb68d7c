import * as Linking from 'expo-linking';

import type { LinkOpener } from '@/lib/services';

export const deviceLinkOpener: LinkOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: Linking.openSettings,
};
