export const errors = {
  network: 'Tidelle can’t connect right now. Check your connection and try again.',
  rateLimited: 'That’s a lot of tries. Please try again in {{duration}}.',
  unexpected: 'That didn’t work, and nothing was lost. Please try again.',
  tooLong: 'Please shorten this to {{limit}} characters.',
  loadTitle: 'This didn’t load',
  offlineTitle: 'This needs a connection',
  offlineMessage: 'Your logs and habits still work offline and will sync by themselves.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is still on this phone. Try again, or restart Tidelle.',
  api: {
    invalid_email: 'Enter an email address like you@example.com.',
    code_incorrect: 'That code doesn’t match. Check the newest email and try again.',
    code_expired: 'That code has expired. Ask for a new one below.',
    mail_unavailable: 'We couldn’t send the email. Check the address, or try again in a moment.',
    display_name_invalid: 'Your name needs at least one letter.',
    display_name_reserved: 'That name is reserved. Please choose another.',
    premium_required: 'This is part of Tidelle Premium.',
    unauthenticated: 'Please sign in again from the Today tab.',
  },
  period: {
    future_start: 'A period can’t start in the future. Choose today or an earlier day.',
    future_end: 'The last day can’t be in the future. Choose today or an earlier day.',
    end_before_start: 'The last day is before the first day. Choose a later last day.',
    overlap:
      'This runs into the period that started on {{date}}. Choose other dates, or give the earlier period an earlier last day.',
  },
} as const;
