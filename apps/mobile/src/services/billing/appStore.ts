import { Linking, Platform } from 'react-native';

const MANAGEMENT_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export const APP_STORE_ID = Platform.OS === 'android' ? 'google' : 'apple';

export async function openStoreSubscriptions(): Promise<void> {
  await Linking.openURL(MANAGEMENT_URLS[APP_STORE_ID]);
}
