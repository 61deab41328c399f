import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import { createLinkSharer } from './linkSharer';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const LINK_URL = 'https://tidelle.example/v/token';

it('copies the link to the clipboard', async () => {
  await createLinkSharer().copyLink(LINK_URL);

  expect(setStringAsync).toHaveBeenCalledWith(LINK_URL);
});

it('passes the link in the field that the platform share sheet reads', async () => {
  const shareSpy = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });

  await createLinkSharer().shareLink(LINK_URL);

  expect(shareSpy).toHaveBeenCalledWith({ [Platform.OS === 'ios' ? 'url' : 'message']: LINK_URL });
});
