export const onboarding = {
  progress: '{{step}} of {{total}}',
  lastPeriod: {
    title: 'When did your last period start?',
    message: 'A best guess is fine. You can change it later.',
    skip: 'I don’t remember',
    import: 'Import my history',
  },
  imported: {
    title: 'Your history is here',
    message_one: 'Tidelle has {{count}} period to start from.',
    message_other: 'Tidelle has {{count}} periods to learn from.',
  },
  typicalLength: {
    title: 'How long is your cycle, usually?',
    message: 'Count from the first day of one period to the day before the next.',
    skip: 'I’m not sure',
    hintTitle: 'This is only a starting point',
    hint: 'After three periods, Tidelle predicts from your own cycles instead.',
  },
} as const;
