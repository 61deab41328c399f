import { selectTodayEvents } from './agenda';

const AGENDA = {
  fetchedAt: '2026-11-10T12:00:00Z',
  timeZone: 'UTC',
  days: [
    { date: '2026-11-10', events: ['Dentist'] },
    { date: '2026-11-11', events: ['Yoga'] },
  ],
};
const NEXT_MORNING = {
  today: '2026-11-11',
  timeZone: 'UTC',
  now: new Date('2026-11-11T11:59:00Z'),
};

it('selects the events of today', () => {
  expect(selectTodayEvents(AGENDA, NEXT_MORNING)).toEqual(['Yoga']);
});

it('returns null 24 hours after the fetch', () => {
  const now = new Date('2026-11-11T12:00:00Z');

  expect(selectTodayEvents(AGENDA, { ...NEXT_MORNING, now })).toBeNull();
});

it('returns null in another time zone', () => {
  expect(selectTodayEvents(AGENDA, { ...NEXT_MORNING, timeZone: 'Asia/Tokyo' })).toBeNull();
});

it('returns null for a date that the agenda does not cover', () => {
  expect(selectTodayEvents(AGENDA, { ...NEXT_MORNING, today: '2026-11-12' })).toBeNull();
});
