export const auth = {
  tagline: 'Your cycle and your routine,\nin one calm place.',
  email: 'Email',
  emailPlaceholder: 'you@example.com',
  sendCode: 'Email me a code',
  noTrackers: 'No ads and no trackers.',
  code: {
    title: 'Check your email',
    message: 'We sent an 8-digit code to {{email}}. It works for 10 minutes.',
    label: 'Code',
    incomplete: 'Enter all 8 digits.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{duration}}',
    resent: 'A new code is on its way.',
  },
  firstSync: {
    title: 'Getting things ready',
    message: 'Checking for anything you’ve logged before.',
    progress_one: '{{count}} item restored so far.',
    progress_other: '{{count}} items restored so far.',
    failedTitle: 'We couldn’t fetch your data',
  },
  expired: {
    title: 'Sign in to keep syncing',
    message: 'Everything is still on this phone, and you can keep logging.',
    action: 'Sign in again',
  },
  otherAccount: {
    title: 'Switch to this account?',
    message:
      'This phone holds another account’s logs. Switching erases them here, including any that haven’t synced.',
    confirm: 'Erase and switch',
  },
  signOut: {
    title: { thisDevice: 'Sign out?', allDevices: 'Sign out on all devices?' },
    synced: 'Your data will be removed from this phone. It comes back when you sign in again.',
    unsynced_one: '{{count}} change hasn’t synced yet and will be lost if you sign out now.',
    unsynced_other: '{{count}} changes haven’t synced yet and will be lost if you sign out now.',
    unconfirmedPurchase:
      'Your Premium purchase isn’t linked to this account yet. Stay signed in until it is.',
    confirm: 'Sign out',
  },
} as const;
