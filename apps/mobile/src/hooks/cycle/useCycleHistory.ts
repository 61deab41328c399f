import {
  getCycleStatus,
  measureCycles,
  type CycleHistory,
  type CycleStatus,
  type MeasuredCycle,
} from '@tidelle/core';
import { useMemo } from 'react';

import { CYCLES_QUERY } from '../../runtime/startupQueries';
import { useStartupData } from '../useLocalQuery';
import { useProfile } from '../useProfile';
import { useToday } from '../useToday';

export function useCycleHistory(): CycleHistory {
  const cycles = useStartupData(CYCLES_QUERY);
  const { typicalCycleLength, pausedSince } = useProfile();
  return useMemo(
    () => ({ cycles, typicalCycleLength, pausedSince }),
    [cycles, typicalCycleLength, pausedSince],
  );
}

/** Returns the normalized cycles, oldest first. */
export function useMeasuredCycles(): MeasuredCycle[] {
  const cycles = useStartupData(CYCLES_QUERY);
  return useMemo(() => measureCycles(cycles), [cycles]);
}

export function useCycleStatus(): CycleStatus {
  const history = useCycleHistory();
  const today = useToday();
  return useMemo(() => getCycleStatus(history, today), [history, today]);
}
