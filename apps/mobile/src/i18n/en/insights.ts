export const insights = {
  title: 'Insights',
  empty: {
    title: 'Your rhythm will show here',
    message: 'Add a period or two to see how long your cycles last and what tends to repeat.',
    action: 'Add a period',
  },
  statistics: {
    cycle: 'Avg. cycle',
    period: 'Avg. period',
    variation: 'Variation',
    variationValue: '±{{value}}',
    missingValue: '–',
    shortUnit: 'd',
    source_one: 'From your one complete cycle so far',
    source_other: 'From your last {{count}} complete cycles',
  },
  firstCycle: {
    title: 'Your first cycle is under way',
    message: 'Its length appears when your next period starts. Remember earlier ones?',
  },
  chart: {
    title: 'Cycle length',
    cycleCount_one: '{{count}} cycle',
    cycleCount_other: '{{count}} cycles',
    now: 'Now',
    since: 'Since {{date}}',
    currentLength: 'Day {{count}}, in progress',
    length: '{{count}}-day cycle',
    lengths: '{{cycle}} · {{period}}',
    notAveraged: 'Not in your averages',
  },
  patterns: {
    title: 'Your patterns',
    symptom: '<name/> came {{timing}} in {{matchCount}} of your last {{cycleCount}} cycles',
    mood: 'You felt <name/> {{timing}} in {{matchCount}} of your last {{cycleCount}} cycles',
    timings: {
      menstruation: 'during your period',
      follicular: 'in your follicular phase',
      fertile: 'on your estimated fertile days',
      luteal: 'in your luteal phase',
      pms: 'before your period',
    },
    legend:
      'One dot per cycle, oldest first. “Before your period” means the last 5 days of a cycle.',
    showAll: 'Show all {{count}}',
    showFewer: 'Show fewer',
    tooFewCyclesTitle: 'Patterns take {{count}} cycles',
    tooFewCycles_one:
      'Keep logging symptoms and moods. After {{count}} more complete cycle, you’ll see what repeats and when.',
    tooFewCycles_other:
      'Keep logging symptoms and moods. With {{count}} more complete cycles, you’ll see what repeats and when.',
    emptyTitle: 'No patterns yet',
    empty:
      'When a symptom or mood returns at the same point in {{count}} cycles, you’ll see it here.',
  },
  report: 'A PDF of your cycles and symptoms',
  history: 'See or correct any period',
} as const;
