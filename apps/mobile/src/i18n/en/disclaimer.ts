export const disclaimer = {
  summary: 'For wellbeing only. Not a diagnosis, medical care or contraception.',
  title: 'About predictions',
  intro: 'Tidelle is for wellbeing and self-knowledge. Three things to know:',
  points: {
    diagnosis: {
      title: 'It does not diagnose',
      body: 'Predictions are estimates from what you log.',
    },
    care: {
      title: 'It does not replace medical care',
      body: 'If something worries you, talk to a doctor.',
    },
    contraception: {
      title: 'It must not be used as contraception',
      body: 'You can get pregnant outside the fertile days shown.',
    },
  },
  consent: {
    title: 'Here to help you know yourself',
    updatedTitle: 'We’ve updated this note',
    storage: 'Store my health data',
    storageDetail:
      'I agree that Tidelle keeps what I log on its server, to sync my devices. I can delete it at any time.',
    required: 'Please tick the box to continue.',
    accept: 'I understand',
    privacy: 'How your data is handled',
  },
  limits: {
    calendar: {
      title: 'A calendar can only estimate',
      body: 'Tidelle counts the days between the periods you log. It can’t measure hormones or see what your body is doing. Stress, illness, travel and medication can all move a period.',
    },
    fertile: {
      title: 'Fertile days are the least certain',
      body: 'Ovulation is estimated at about two weeks before your next period. In real life it often falls outside the days shown, even with regular cycles. Pregnancy is possible on any day.',
    },
    confidence: {
      title: 'What confidence means',
      body: 'It tells you how alike your recent cycles have been. It describes the date of your next period only, never your fertility or your health.',
    },
  },
  acceptedOn: 'You accepted this on {{date}}.',
} as const;
