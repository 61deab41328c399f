import { instructions, rejections, skipReasons } from './transferGuidance';

export const transfer = {
  title: 'Import and export',
  heading: 'Your data is yours',
  message: 'Take a copy with you or bring your history in. Both are always free.',
  export: {
    title: 'Export',
    everything: {
      label: 'Everything',
      description: 'A complete copy that Tidelle can import again (JSON)',
    },
    cycle: { label: 'Periods and daily logs', description: 'For spreadsheets (CSV)' },
    habits: { label: 'Habit history', description: 'For spreadsheets (CSV)' },
    privacy: 'Anyone who has an exported file can read it, so keep it somewhere private.',
    offline: {
      title: 'You can export offline',
      message:
        'Your Circle posts and the names of your share links are left out until you reconnect.',
    },
    incomplete: {
      title: 'Export without your posts?',
      message:
        'We couldn’t fetch your Circle posts and the names of your share links. Everything else is ready.',
      confirm: 'Export the rest',
    },
  },
  import: {
    title: 'Import',
    label: 'Import from a file',
    description: 'Clue, Flo, Apple Health, drip, a spreadsheet or Tidelle',
    heading: 'Bring your history',
    message: 'Tidelle learns from your past periods, so predictions fit you from the first day.',
    guides: 'How to get your file',
    privacy:
      'Your file is read on this phone, and you review it before anything is saved. It can be up to 100 MB, or 4 GB from Apple Health.',
    pick: 'Choose a file',
    pickAnother: 'Choose another file',
  },
  sources: {
    clue: 'Clue',
    flo: 'Flo',
    apple_health: 'Apple Health',
    drip: 'drip',
    spreadsheet: 'Spreadsheet',
    tidelle: 'Tidelle',
  },
  reading: {
    title: 'Reading your file',
    message: 'A large file can take a few minutes. Keep Tidelle open until it’s done.',
    progress: '{{percent}}% of {{fileName}}',
  },
  dateOrder: {
    title: 'Which date is {{text}}?',
    message: 'The dates in this file can be read two ways. Your answer applies to all of them.',
    day_first: 'The day comes first',
    month_first: 'The month comes first',
  },
  preview: {
    ready: {
      title: 'Here’s what we found',
      message: 'Nothing is saved yet. What you’ve already logged stays as it is.',
    },
    empty: {
      title: 'Nothing new to add',
      message: 'Everything in this file is already in Tidelle or can’t be imported.',
    },
    file: '{{source}} · {{fileName}}',
    cycles_one: 'Period',
    cycles_other: 'Periods',
    dayEntries_one: 'Daily log',
    dayEntries_other: 'Daily logs',
    other: 'Also included',
    skippedRows: 'Left out',
    ignoredFields: 'Not tracked in Tidelle',
    noEnd: 'No last day',
    note: 'Note',
    flows: {
      none: 'No flow',
      spotting: 'Spotting',
      light: 'Light flow',
      medium: 'Medium flow',
      heavy: 'Heavy flow',
    },
    undated: 'An entry without a date',
    row: 'Row {{rowNumber}}',
    skippedValue: '“{{value}}” · {{explanation}}',
    showMore: 'Show {{count}} more',
    confirm: 'Add to Tidelle',
    restart: 'Start over',
    saveFailed:
      'This couldn’t be saved, and nothing was changed. Check your phone’s free space and try again.',
  },
  counts: {
    habits_one: '{{count}} habit',
    habits_other: '{{count}} habits',
    habitChecks_one: '{{count}} habit check',
    habitChecks_other: '{{count}} habit checks',
    achievements_one: '{{count}} achievement',
    achievements_other: '{{count}} achievements',
    settings: 'Your settings',
  },
  complete: {
    title: 'Import complete',
    withPeriods_one: '{{count}} period is now part of your history.',
    withPeriods_other: '{{count}} periods are now part of your history.',
    withoutPeriods: 'Everything you reviewed is now in Tidelle.',
    undo: 'Undo import',
    undone: 'Import undone',
  },
  instructions,
  rejections,
  skipReasons,
} as const;
