import * as fc from 'fast-check';

import { buildHistory } from '../../test/histories';
import {
  calculatePeriodLength,
  getDisplayedPeriodLength,
  normalizeCycles,
  predictCycle,
  type Cycle,
} from '../cycles';
import { fromDayNumber, toDayNumber } from '../dates/localDate';
import { createEstimateLookup } from './cycleEstimates';

const LAST_DAY_NUMBER = 500;

/** Includes open, overlapping, excluded and retroactively logged cycles. */
const cyclesArbitrary = fc
  .uniqueArray(
    fc.record({
      startDayNumber: fc.nat(LAST_DAY_NUMBER),
      endOffset: fc.option(fc.nat(12)),
      logDelay: fc.constantFrom(0, 0, 0, 3, 90),
      excluded: fc.constantFrom(false, false, false, true),
    }),
    { selector: ({ startDayNumber }) => startDayNumber, maxLength: 25, size: 'max' },
  )
  .map((rows) =>
    rows.map(({ startDayNumber, endOffset, logDelay, excluded }) => ({
      startDate: fromDayNumber(startDayNumber),
      endDate: endOffset === null ? null : fromDayNumber(startDayNumber + endOffset),
      loggedOn: fromDayNumber(startDayNumber + logDelay),
      excluded,
    })),
  );

function predictFromCycles(knownCycles: Cycle[]) {
  const cycles = normalizeCycles(knownCycles);
  const cycle = cycles.at(-1);
  const prediction = predictCycle(buildHistory({ cycles }));
  if (!cycle || !prediction) return null;
  return expect.objectContaining({
    startDayNumber: toDayNumber(cycle.startDate),
    cycleLength: prediction.cycleLength,
    periodLength: getDisplayedPeriodLength(cycle, prediction.periodLength),
    initialPeriodLength: calculatePeriodLength(cycles.slice(0, -1)),
    forecastPeriodLength: prediction.periodLength,
  }) as unknown;
}

it.each([
  ['ascending', fc.constant(Array.from({ length: 100 }, (_value, index) => 5 * index))],
  ['arbitrary', fc.array(fc.nat(LAST_DAY_NUMBER))],
])('agrees with predictCycle for days in %s order', async (_order, dayNumbersArbitrary) => {
  const property = fc.property(cyclesArbitrary, dayNumbersArbitrary, (cycles, dayNumbers) => {
    const expectedEstimates = dayNumbers.map((dayNumber) =>
      predictFromCycles(cycles.filter(({ loggedOn }) => toDayNumber(loggedOn) <= dayNumber)),
    );

    const estimates = dayNumbers.map(createEstimateLookup(buildHistory({ cycles })));

    expect(estimates).toEqual(expectedEstimates);
  });

  await fc.assert(property, { seed: 1 });
});
