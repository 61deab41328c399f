export const late = {
  title_one: 'Late by {{count}} day',
  title_other: 'Late by {{count}} days',
  expectedOn: 'Expected on {{date}}',
  variants: {
    insideWindow: 'A few days’ shift is common, and this is still within your likely range.',
    outsideWindow:
      'This is later than usual for you. Stress, travel, illness or pregnancy can all delay a period.',
    lowConfidence: 'Tidelle is still learning your rhythm, so that date was a rough guess.',
    longCycles:
      'Tidelle doesn’t learn from cycles over 60 days, so it expected this one too early. Set your usual length for a better date.',
    missingLog:
      'It’s been over 60 days since your last logged period. Did you have one that isn’t logged?',
    medicalAdvice:
      'It’s been 90 days or more since your last logged period. If none is missing from your log, it’s worth seeing a doctor.',
  },
  predictionsHidden: 'Predictions return when you log your next period.',
  startedToday: 'My period started',
  startedEarlier: 'It started earlier',
  setTypicalLength: 'Set my usual length',
  guide: {
    title: 'Why am I late?',
    intro:
      'Periods often arrive after the predicted day. Tidelle can’t tell why yours has, but here is what’s worth knowing.',
    causes: {
      title: 'Common reasons',
      items: [
        'Ordinary variation from one cycle to the next',
        'Stress, poor sleep, travel or being ill',
        'Changes in weight, eating or exercise',
        'Starting or stopping contraception or other medication',
        'Pregnancy, breastfeeding or perimenopause',
        'Conditions such as PCOS or thyroid problems',
      ],
    },
    pregnancy: {
      title: 'If pregnancy is possible',
      body: 'You can take a home pregnancy test from the first day of a missed period. If it’s negative and your period still doesn’t come, test again in a few days.',
    },
    doctor: {
      title: 'When to see a doctor',
      items: [
        'You’ve had no period for three months',
        'Your cycles have changed, or are often far apart',
        'A pregnancy test is positive',
        'Anything about your cycle worries you',
      ],
    },
    urgent: {
      title: 'When to get help now',
      body: 'Call your emergency number or go to urgent care if you have:',
      items: [
        'Sudden or severe belly pain, especially on one side',
        'Pain at the tip of your shoulder, dizziness or fainting',
        'Bleeding that soaks a pad or tampon every hour',
        'Pain or bleeding after a positive pregnancy test',
      ],
    },
  },
} as const;
