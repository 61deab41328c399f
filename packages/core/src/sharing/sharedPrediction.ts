import {
  getDisplayedPeriodLength,
  getPhaseRanges,
  normalizeCycles,
  predictCycle,
  type CycleHistory,
  type Phase,
} from '../cycles';
import { addDays, type DateRange, type LocalDate } from '../dates/localDate';

/** Everything that the server needs to render the viewer page on any day of the current cycle. */
interface SharedPrediction {
  phaseRanges: { phase: Phase; dates: DateRange }[];
  nextPeriodStart: LocalDate;
  fertileWindow: DateRange | null;
}

/** Returns `null` when `history` has no cycle or predictions are paused. */
export function buildSharedPrediction(
  history: CycleHistory,
  hideFertileDays: boolean,
): SharedPrediction | null {
  const currentCycle = normalizeCycles(history.cycles).at(-1);
  const prediction = predictCycle(history);
  if (!currentCycle || !prediction) return null;

  const { cycleLength, nextPeriodStart, fertileStart, fertileEnd } = prediction;
  const periodLength = getDisplayedPeriodLength(currentCycle, prediction.periodLength);
  const getDate = (cycleDay: number) => addDays(currentCycle.startDate, cycleDay - 1);
  return {
    phaseRanges: getPhaseRanges(cycleLength, periodLength, hideFertileDays).map(
      ({ phase, firstDay, lastDay }) => ({
        phase,
        dates: {
          startDate: getDate(firstDay),
          // The predicted start is not late yet, so it belongs to the last range.
          endDate: lastDay === cycleLength ? nextPeriodStart : getDate(lastDay),
        },
      }),
    ),
    nextPeriodStart,
    fertileWindow: hideFertileDays ? null : { startDate: fertileStart, endDate: fertileEnd },
  };
}
