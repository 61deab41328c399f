import * as fc from 'fast-check';

import { buildCycle } from '../../test/histories';
import { addDays } from '../dates/localDate';
import { normalizeCycles } from './normalizeCycles';

it('merges a start on the day after the previous end', () => {
  const cycles = [buildCycle('2026-11-04', '2026-11-06'), buildCycle('2026-11-01', '2026-11-03')];

  expect(normalizeCycles(cycles)).toEqual([buildCycle('2026-11-01', '2026-11-06')]);
});

it('keeps the end of a period that contains another start', () => {
  const period = buildCycle('2026-11-01', '2026-11-05');

  expect(normalizeCycles([period, buildCycle('2026-11-02')])).toEqual([period]);
});

it.each([
  ['2026-11-11', 1],
  ['2026-11-12', 2],
])(
  'normalizes an open period on 2026-11-01 and a start on %s to %i',
  (startDate, expectedCount) => {
    expect(normalizeCycles([buildCycle('2026-11-01'), buildCycle(startDate)])).toHaveLength(
      expectedCount,
    );
  },
);

it('is idempotent', async () => {
  const cycleArbitrary = fc
    .tuple(fc.nat(120), fc.option(fc.nat(14)))
    .map(([startOffset, endOffset]) => {
      const startDate = addDays('2026-01-01', startOffset);
      return buildCycle(startDate, endOffset === null ? null : addDays(startDate, endOffset));
    });
  const property = fc.property(fc.array(cycleArbitrary), (cycles) => {
    expect(normalizeCycles(normalizeCycles(cycles))).toEqual(normalizeCycles(cycles));
  });

  await fc.assert(property, { seed: 1 });
});
