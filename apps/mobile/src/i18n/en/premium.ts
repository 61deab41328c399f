export const premium = {
  title: 'Tidelle Premium',
  tagline: 'More room for you and your routine',
  features: {
    habits: { headline: 'Make room for every habit', benefit: 'Unlimited habits' },
    audio: { headline: 'Unwind with the whole library', benefit: 'Every sound and frequency' },
    circle: { headline: 'Join the conversation', benefit: 'Post and reply in the Circle' },
    report: {
      headline: 'Take your history to your doctor',
      benefit: 'A PDF report for your doctor',
    },
    sharing: {
      headline: 'Keep someone close in the loop',
      benefit: 'Share your cycle with loved ones',
    },
  },
  plans: {
    yearly: {
      name: 'Yearly',
      billing: '{{monthlyPrice}} a month, billed yearly',
      price: '{{price}} a year',
      switch: 'Switch to yearly',
    },
    monthly: {
      name: 'Monthly',
      billing: 'Billed monthly',
      price: '{{price}} a month',
      switch: 'Switch to monthly',
    },
  },
  planChoice: 'Plan',
  saving: 'Save {{percent}}%',
  subscribe: 'Subscribe for {{price}}',
  purchasing: 'Completing your purchase…',
  restore: 'Restore',
  restorePurchase: 'Restore purchase',
  restoring: 'Restoring…',
  checkAgain: 'Check again',
  acknowledge: 'OK',
  renewalTerms:
    'Renews automatically at {{price}} until you cancel in {{store}}, at least 24 hours ahead. Cycle tracking and daily logs are always free.',
  stores: {
    apple: {
      name: 'the App Store',
      cancelSteps: [
        'Open Settings on your phone and tap your name.',
        'Tap Subscriptions, then Tidelle.',
        'Tap Cancel Subscription.',
      ],
    },
    google: {
      name: 'Google Play',
      cancelSteps: [
        'Open Google Play and tap your profile picture.',
        'Tap Payments & subscriptions, then Subscriptions.',
        'Choose Tidelle and tap Cancel subscription.',
      ],
    },
  },
  openStore: 'Open {{store}}',
  unavailable: {
    title: 'The store isn’t available',
    message: 'Premium can’t be bought on this phone right now. Everything free keeps working.',
  },
  unlocked: {
    purchased: {
      title: 'Welcome to Premium',
      message: 'Thank you for supporting Tidelle. All of this is now yours, on every device.',
    },
    restored: {
      title: 'Premium is restored',
      message: 'Welcome back. All of this is yours again.',
    },
    subscribed: {
      title: 'You have Premium',
      message: 'There’s nothing more to buy. All of this is included.',
    },
  },
  incomplete: {
    pending: {
      title: 'Waiting for approval',
      message:
        'Your bank or family organiser still has to approve this purchase. Premium starts by itself when they do.',
    },
    unconfirmed: {
      title: 'Payment received',
      message:
        'We couldn’t finish setting up your plan yet. Tidelle keeps trying by itself, and you won’t be charged twice.',
    },
  },
  failures: {
    failed: {
      title: 'The purchase didn’t go through',
      message: 'Check your connection and your payment method in {{store}}, then try again.',
    },
    nothing_to_restore: {
      title: 'Nothing to restore',
      message:
        'We found no active subscription. Check that you’re signed in to {{store}} with the account you paid with.',
    },
    restore_failed: {
      title: 'We couldn’t check your purchases',
      message: 'The store can’t be reached right now. Please try again later.',
    },
    other_store_account: {
      title: 'Bought with another store account',
      message:
        'So that you don’t pay twice, switch plans on the phone you subscribed with, or restore your purchase here first.',
    },
    receipt_invalid: {
      title: 'We couldn’t verify this purchase',
      message: 'Try Restore in a moment. If you were charged, you can ask {{store}} for a refund.',
    },
    receipt_already_claimed: {
      title: 'Linked to another account',
      message:
        'This subscription belongs to a different Tidelle account. Sign in with that account to use it.',
    },
  },
  subscription: {
    title: 'Subscription',
    planTitle: '{{plan}} Premium',
    freeTitle: 'Free plan',
    pending: 'Pending',
    renewing: 'Checking your renewal',
    statuses: {
      free: { label: 'Free', detail: 'Cycle tracking is always free' },
      active: { label: 'Active', detail: 'Renews on {{date}}' },
      canceled: { label: 'Cancelled', detail: 'Ends on {{date}}' },
      grace_period: { label: 'Payment problem', detail: 'Premium stays on until {{date}}' },
      expired: { label: 'Expired', detail: 'Premium ended on {{date}}' },
      refunded: { label: 'Refunded', detail: 'Premium ended on {{date}}' },
    },
    grace_period: {
      title: 'Your renewal didn’t go through',
      message: 'Update your payment method in {{store}} to keep Premium.',
      action: 'Update payment method',
    },
    canceled: {
      title: 'You won’t be charged again',
      message: 'Changed your mind? You can turn renewal back on in {{store}}.',
      action: 'Keep Premium',
    },
    ended: {
      title: 'Nothing was deleted',
      message:
        'Your logs are all here and your habits keep working. Share links pause, and are turned off for good after 30 days.',
    },
    included: 'Included in your plan',
    offered: 'Premium adds',
    seePlans: 'See Premium plans',
    manage: 'Manage',
    switchMessage:
      'Your plan will renew at {{price}}. Before you confirm, {{store}} shows when the change starts.',
    switchConfirm: 'Switch plan',
    switchDecline: 'Keep my plan',
    switched: 'Your plan change is confirmed',
    cancel: {
      title: 'How to cancel',
      message:
        'You keep Premium until the end of the time you paid for, and nothing you logged is deleted. Removing the app or your account doesn’t cancel it.',
    },
  },
} as const;
