export const notifications = {
  title: 'Notifications',
  notNow: 'Not now',
  scheduleFailed: 'Your reminders couldn’t be updated. Tidelle will try again.',
  channels: { cycle: 'Check-ins', habits: 'Habit reminders' },
  discreet: { body: 'Time for a quick check-in' },
  late: { body: 'That’s common. If your period has started, you can log it now.' },
  period: { body: 'An estimate from your logs, so you can plan ahead.' },
  habit: { body: 'A little time for this now?' },
  undetermined: {
    title: 'Would a gentle nudge help?',
    cycle:
      'Tidelle can tell you once if your period is three days late. It’s discreet unless you choose otherwise.',
    habits: 'Allow notifications, and Tidelle will remind you at the times you choose.',
    action: 'Allow notifications',
  },
  denied: {
    title: 'Notifications are off',
    cycle: 'To hear when your period is late, allow Tidelle in your phone’s settings.',
    habits: 'Your habits still work. For reminders, allow Tidelle in your phone’s settings.',
    action: 'Open settings',
  },
  settings: {
    cycleTitle: 'Your cycle',
    late: { label: 'Late period', description: 'Once, on the morning of the third late day.' },
    period: {
      label: 'Before my period',
      description: 'A morning reminder, one to five days ahead.',
    },
    lockScreenTitle: 'On your lock screen',
    details: {
      label: 'Show cycle details',
      description: 'Anyone who sees your screen can read them.',
    },
    preview: 'Preview',
    habits: { label: 'Habit reminders', description: 'Choose a time when you edit a habit.' },
  },
} as const;
