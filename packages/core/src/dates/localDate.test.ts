import * as fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  fromDayNumber,
  getWeekday,
  indexByDayOffset,
  isLocalDate,
  toDayNumber,
  toInstant,
  toLocalDate,
} from './localDate';

it('converts day numbers to dates and back', async () => {
  const property = fc.property(fc.integer({ min: -20_000, max: 80_000 }), (dayNumber) => {
    expect(toDayNumber(fromDayNumber(dayNumber))).toBe(dayNumber);
  });

  await fc.assert(property, { seed: 1 });
});

it('subtracts one day across the start of daylight saving time', () => {
  expect(addDays('2026-03-30', -1)).toBe('2026-03-29');
});

it('counts the leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

it('returns the local date when the UTC date differs', () => {
  expect(toLocalDate(new Date('2026-11-09T23:30:00Z'))).toBe('2026-11-10');
});

it('interprets a time in the local zone', () => {
  expect(toInstant('2026-03-29', '09:00').toISOString()).toBe('2026-03-29T07:00:00.000Z');
});

it('returns 1 for a Monday', () => {
  expect(getWeekday(toDayNumber('2026-11-02'))).toBe(1);
});

it.each(['2026-02-30', '2026-13-01', '2026-1-1', 'tomorrow', ''])(
  'rejects "%s" as a date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

it('indexes items in any order by their day offset', async () => {
  const property = fc.property(fc.uniqueArray(fc.nat(900)), (offsets) => {
    const items = offsets.map((offset) => ({ date: fromDayNumber(offset - 60) }));

    const itemsByOffset = indexByDayOffset(items, -60);

    expect(offsets.map((offset) => itemsByOffset[offset])).toEqual(items);
  });

  await fc.assert(property, { seed: 1 });
});

it('indexes consecutive dates across a leap day and a new year', () => {
  const items = Array.from({ length: 400 }, (_value, index) => ({
    date: addDays('2027-12-15', index),
  }));

  expect(indexByDayOffset(items, toDayNumber('2027-12-15'))).toEqual(items);
});

it('indexes no item before the first day', () => {
  expect(indexByDayOffset([{ date: '2026-10-31' }], toDayNumber('2026-11-01'))).toEqual([]);
});
