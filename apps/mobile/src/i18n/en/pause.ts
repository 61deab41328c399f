export const pause = {
  title: 'Pause predictions',
  introTitle: 'Take a break from dates',
  intro:
    'Predictions, late messages and cycle notifications stop. You can keep logging, and this cycle won’t affect later predictions.',
  reasonTitle: 'What’s the reason?',
  reasons: {
    pregnancy: 'Pregnancy',
    breastfeeding: 'Breastfeeding',
    contraception: 'Contraception',
    other: 'Something else',
  },
  paused: 'Predictions paused',
  activeTitle: 'Predictions are paused',
  activeMessage: 'Since {{date}}. Keep logging as you like, and resume whenever you’re ready.',
  resume: 'Resume predictions',
  resumed: 'Predictions resumed',
  resumeOffer: {
    title: 'Resume predictions?',
    message: 'You logged a period, so Tidelle can start predicting again.',
    confirm: 'Resume',
    cancel: 'Stay paused',
  },
  outdated: {
    title: 'Have you had a period since?',
    message:
      'Your last logged period was a while ago. Without a newer one, Tidelle will show you as late.',
    log: 'Log my latest period',
    resume: 'Resume anyway',
  },
} as const;
