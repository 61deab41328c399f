import { isPeriodOpen, type Period } from '../../cycles';
import { countDaysBetween, type DateRange, type LocalDate } from '../../dates/localDate';
import { BLEEDING_FLOWS } from '../../dayEntries/dayEntry';
import type { DayObservation } from './buildDayEntry';

const MAX_BRIDGED_DAY_COUNT = 2;

export interface ObservedDay {
  date: LocalDate;
  observations: DayObservation[];
}

interface DayGroup extends DateRange {
  startsWithFlow: boolean;
}

function hasBleedingFlow({ flow }: DayObservation): boolean {
  return flow !== undefined && BLEEDING_FLOWS.includes(flow);
}

function isPeriodDay({ observations }: ObservedDay): boolean {
  return observations.some(
    (observation) => observation.isPeriodDay ?? hasBleedingFlow(observation),
  );
}

function continuesGroup(group: DayGroup, { date, observations }: ObservedDay): boolean {
  const emptyDayCount = countDaysBetween(group.endDate, date) - 1;
  const hasStartMarker = observations.some(({ isPeriodStart }) => isPeriodStart);
  // Two apps can mark adjacent days as the start of the same period.
  return emptyDayCount <= (hasStartMarker ? 0 : MAX_BRIDGED_DAY_COUNT);
}

function toPeriod({ startDate, endDate, startsWithFlow }: DayGroup, today: LocalDate): Period {
  const openPeriod = { startDate, endDate: null };
  const isStartOnly = startDate === endDate && !startsWithFlow;
  const isInProgress = countDaysBetween(endDate, today) <= 1 && isPeriodOpen(openPeriod, today);
  return isStartOnly || isInProgress ? openPeriod : { startDate, endDate };
}

/** Derives periods from `days`, which must be ordered oldest first. */
export function groupPeriodDays(days: readonly ObservedDay[], today: LocalDate): Period[] {
  const groups: DayGroup[] = [];
  for (const day of days.filter(isPeriodDay)) {
    const group = groups.at(-1);
    if (group && continuesGroup(group, day)) {
      group.endDate = day.date;
    } else {
      const startsWithFlow = day.observations.some(hasBleedingFlow);
      groups.push({ startDate: day.date, endDate: day.date, startsWithFlow });
    }
  }
  return groups.map((group) => toPeriod(group, today));
}
