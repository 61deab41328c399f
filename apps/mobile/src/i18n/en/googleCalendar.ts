export const googleCalendar = {
  title: 'Google Calendar',
  status: {
    unavailable: {
      value: 'Unavailable',
      title: 'Not available right now',
      message:
        'Tidelle can’t connect to Google Calendar at the moment. Everything else works as usual.',
    },
    not_connected: {
      value: 'Off',
      title: 'Your day, next to your cycle',
      message: 'Connect your main Google calendar to see the day’s events on Today.',
    },
    connected: {
      value: 'Connected',
      title: 'Connected',
      message: 'The day’s events from your main Google calendar appear on Today.',
    },
    disconnected: {
      value: 'Disconnected',
      title: 'Disconnected',
      message: 'Access to Google Calendar has ended. Reconnect to see your events.',
    },
  },
  privacy: {
    readOnly: { title: 'Read-only', body: 'Tidelle can’t add, change or delete an event.' },
    minimal: { title: 'Titles and times only', body: 'They are kept for 24 hours at most.' },
    oneWay: { title: 'Your cycle stays private', body: 'Nothing you log is sent to Google.' },
  },
  connect: 'Connect Google Calendar',
  reconnect: 'Reconnect',
  denied: 'Nothing was connected, because access wasn’t allowed. You can try again any time.',
  disconnect: {
    action: 'Disconnect calendar',
    confirm: 'Disconnect',
    remove: 'Turn off',
    title: 'Disconnect Google Calendar?',
    message: 'Your events are removed from Tidelle. Nothing changes in Google Calendar.',
    done: 'Google Calendar is off',
  },
  events: {
    title: 'Today’s events',
    updated: 'Updated {{elapsedTime}}',
    untitled: 'Untitled event',
    allDay: 'All day',
    from: 'From {{time}}',
    until: 'Until {{time}}',
    emptyTitle: 'Nothing planned',
    emptyMessage: 'Your calendar is clear today.',
    failureTitle: 'Your events didn’t load',
  },
} as const;
