export const account = {
  title: 'Your account',
  displayName: {
    label: 'Display name',
    sheetTitle: 'What should we call you?',
    placeholder: 'A first name or a nickname',
    hint: 'Others see it only on Circle posts that you don’t make anonymous.',
    unset: 'Not set',
    required: 'Enter a name or a nickname.',
    save: 'Save name',
  },
  email: {
    label: 'Email',
    add: 'Add an email',
    addDescription: 'You sign in with Apple. An email works on Android too.',
    addMessage:
      'With an email you can sign in on any phone, including Android. Signing in with Apple keeps working.',
    added: 'Email added',
  },
  signOutTitle: 'Devices',
  signOutHint: 'Other phones stop syncing, but keep what’s on them.',
  apple: { separator: 'or', pending: 'Signing in with Apple' },
  deletion: {
    title: 'Delete account',
    heading: 'Delete everything',
    intro: 'This happens straight away and can’t be undone.',
    listTitle: 'What gets deleted',
    items: {
      records: {
        title: 'Your logs and habits',
        body: 'Periods, symptoms, moods, notes and streaks.',
      },
      posts: { title: 'Your Circle posts', body: 'Replies and anonymous posts too.' },
      links: {
        title: 'Your links and connections',
        body: 'Shared links stop working, and Google Calendar and Apple are disconnected.',
      },
      devices: {
        title: 'What’s on your phones',
        body: 'This one now, with its downloads and reminders. Others when they next sync.',
      },
    },
    billingTitle: 'This doesn’t cancel a subscription',
    billingMessage:
      'If you pay for Premium, cancel it in the App Store or Google Play, or billing continues.',
    export: 'Export my data first',
    action: 'Delete my account',
    offline: 'You need a connection to delete your account.',
    signedOut: 'Sign in again first, so we know it’s you.',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'Everything you’ve logged will be gone for good. If you pay for Premium, you’re still billed until you cancel it.',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
    doneTitle: 'Your account is deleted',
    doneMessage: 'Your data is gone from Tidelle and from this phone. Take good care.',
  },
} as const;
