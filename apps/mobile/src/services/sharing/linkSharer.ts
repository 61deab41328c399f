import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export interface LinkSharer {
  copyLink(url: string): Promise<void>;
  /** Opens the system share sheet. A dismissal is not an error. */
  shareLink(url: string): Promise<void>;
}

export function createLinkSharer(): LinkSharer {
  return {
    async copyLink(url) {
      await setStringAsync(url);
    },
    async shareLink(url) {
      // Android ignores the url field.
      await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
    },
  };
}
