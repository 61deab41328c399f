import { buildHabit } from '../../test/habits';
import { BASE_HISTORY } from '../../test/histories';
import { toInstant } from '../dates/localDate';
import type { Habit, HabitSchedule } from '../habits';
import { DEFAULT_PROFILE } from '../profile/profile';
import { planNotifications, type NotificationInput } from './planNotifications';

function buildReminderHabit(schedule?: Partial<HabitSchedule>, id = 'habit-0'): Habit {
  return { ...buildHabit(schedule), id, reminderTime: '19:00' };
}

function buildReminderHabits(habitCount: number, schedule?: Partial<HabitSchedule>) {
  return Array.from({ length: habitCount }, (_value, index) =>
    buildReminderHabit(schedule, `habit-${index}`),
  );
}

/** Plans on Monday 2026-11-09 at 07:00 by default. */
function planTriggers(expectedKind: string, overrides: Partial<NotificationInput>) {
  return planNotifications({
    cycles: BASE_HISTORY.cycles,
    profile: DEFAULT_PROFILE,
    habits: [],
    todayCheckIds: {},
    lateNoticeHistory: { deliveredStartDates: [], scheduledStartDate: null },
    now: toInstant('2026-11-09', '07:00'),
    ...overrides,
  })
    .filter(({ kind }) => kind === expectedKind)
    .map(({ trigger }) => trigger);
}

it('uses one repeating trigger for each of 20 daily habits', () => {
  expect(planTriggers('habit', { habits: buildReminderHabits(20) })).toEqual(
    Array(20).fill({ kind: 'daily', time: '19:00' }),
  );
});

it('uses a weekly trigger for each scheduled weekday', () => {
  expect(
    planTriggers('habit', { habits: [buildReminderHabit({ weekdays: [1, 3, 5] })] }),
  ).toMatchObject([{ weekday: 1 }, { weekday: 3 }, { weekday: 5 }]);
});

it('omits today and keeps next week for a finished habit', () => {
  const triggers = planTriggers('habit', {
    habits: [buildReminderHabit({ weekdays: [1, 3, 5] })],
    todayCheckIds: { 'habit-0': ['habit'] },
  });

  expect(triggers.slice(0, 3)).toMatchObject([
    { weekday: 3 },
    { weekday: 5 },
    { date: '2026-11-16' },
  ]);
});

it('keeps the repeating trigger of a finished habit at the limit', () => {
  const habits = buildReminderHabits(20, { weekdays: [1, 3, 5] });

  expect(planTriggers('habit', { habits, todayCheckIds: { 'habit-0': ['habit'] } })).toEqual(
    planTriggers('habit', { habits }),
  );
});

it('keeps the 60 soonest reminders above the limit', () => {
  const triggers = planTriggers('habit', {
    habits: buildReminderHabits(20, { weekdays: [0, 1, 2, 3, 4, 5] }),
  });

  expect(triggers).toMatchObject(
    [1, 2, 3].flatMap((weekday) => Array.from({ length: 20 }, () => ({ weekday }))),
  );
});

it('keeps the late notice above the reminder limit', () => {
  expect(planTriggers('late', { habits: buildReminderHabits(70) })).toEqual([
    { kind: 'date', date: '2026-12-04', time: '09:00' },
  ]);
});

it('plans a phase habit on the predicted dates of its phase', () => {
  const triggers = planTriggers('habit', {
    habits: [buildReminderHabit({ phases: ['menstruation'], weekdays: [4] })],
  });

  expect(triggers).toMatchObject([{ date: '2026-12-03' }, { date: '2026-12-31' }]);
});

it('plans nothing for an archived habit', () => {
  expect(planTriggers('habit', { habits: [buildReminderHabit({ archived: true })] })).toEqual([]);
});

it('plans the period reminder the chosen number of days before the start', () => {
  expect(
    planTriggers('period', { profile: { ...DEFAULT_PROFILE, periodReminderDays: 2 } }),
  ).toMatchObject([{ date: '2026-11-29' }]);
});

it('omits a period reminder whose time has passed', () => {
  expect(
    planTriggers('period', {
      profile: { ...DEFAULT_PROFILE, periodReminderDays: 2 },
      now: toInstant('2026-11-29', '09:01'),
    }),
  ).toEqual([]);
});
