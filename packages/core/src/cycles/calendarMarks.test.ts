import { BASE_HISTORY, buildCycle, buildHistory } from '../../test/histories';
import { fromDayNumber } from '../dates/localDate';
import { buildCalendarMarks, type CalendarMark } from './calendarMarks';

function listDates(marks: Map<number, CalendarMark>, expectedMark: CalendarMark) {
  return [...marks]
    .filter(([, mark]) => mark === expectedMark)
    .map(([dayNumber]) => fromDayNumber(dayNumber))
    .sort();
}

it('forecasts three periods', () => {
  const dates = listDates(buildCalendarMarks(BASE_HISTORY, '2026-11-10', false), 'predicted');

  expect(dates.filter((_date, index) => index % 5 === 0)).toEqual([
    '2026-12-01',
    '2026-12-31',
    '2027-01-30',
  ]);
});

it('derives ovulation in a finished cycle from its real length', () => {
  const history = buildHistory({ cycles: [...BASE_HISTORY.cycles, buildCycle('2026-12-06')] });

  expect(listDates(buildCalendarMarks(history, '2026-12-06', false), 'ovulation')).toContain(
    '2026-11-21',
  );
});

it('marks only the elapsed days of an open period as logged', () => {
  expect(listDates(buildCalendarMarks(buildHistory(), '2026-01-02', false), 'period')).toEqual([
    '2026-01-01',
    '2026-01-02',
  ]);
});

it('marks each late day', () => {
  expect(listDates(buildCalendarMarks(BASE_HISTORY, '2026-12-03', false), 'late')).toEqual([
    '2026-12-02',
    '2026-12-03',
  ]);
});

it('has no estimate while late', () => {
  expect(new Set(buildCalendarMarks(BASE_HISTORY, '2026-12-03', false).values())).toEqual(
    new Set(['period', 'late']),
  );
});

it('has only logged periods while paused', () => {
  const marks = buildCalendarMarks(
    { ...BASE_HISTORY, pausedSince: '2026-11-08' },
    '2026-11-10',
    false,
  );

  expect(new Set(marks.values())).toEqual(new Set(['period']));
});

it('omits fertile days when hideFertileDays is set', () => {
  expect(new Set(buildCalendarMarks(BASE_HISTORY, '2026-11-10', true).values())).toEqual(
    new Set(['period', 'predicted']),
  );
});
