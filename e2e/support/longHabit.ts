import { randomUUID } from 'node:crypto';

import { createAccount, getDate, pushRecord, type TestAccount } from './accounts';

export const LONG_STEP_TITLES = Array.from(
  { length: 10 },
  (_value, index) => `Hold stretch number ${index + 1} for five slow, full breaths`,
);

/** Creates an account that is 12 days late and has a habit with the longest name and most steps. */
export async function createLongContentAccount(): Promise<TestAccount> {
  const account = await createAccount({
    cycleDay: 42,
    displayName: 'Alexandria Wolfeschlegelstein',
  });
  const id = randomUUID();
  const steps = LONG_STEP_TITLES.map((title) => ({ id: randomUUID(), title }));
  await pushRecord(account, 'habit', id, {
    id,
    name: 'Stretch, breathe and unwind properly before going to bed, ok',
    emoji: '🧘',
    color: '#1FAE99',
    reminderTime: null,
    createdAt: new Date().toISOString(),
    schedules: [
      {
        effectiveFrom: getDate(-3),
        weekdays: [0, 1, 2, 3, 4, 5, 6],
        phases: [],
        steps,
        archived: false,
      },
    ],
  });
  return account;
}
