export const today = {
  greeting: 'Hello',
  namedGreeting: 'Hello, {{name}}',
  insights: 'Insights',
  settings: 'Settings',
  log: 'Log today',
  emptyTitle: 'Your cycle starts here',
  emptyMessage: 'Log your latest period to see your phase and what’s coming.',
} as const;
