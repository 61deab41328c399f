import { summarizeCycles, type CycleSummary } from '@tidelle/core';
import { useMemo } from 'react';

import { useCycleHistory } from '../cycle/useCycleHistory';
import { useToday } from '../useToday';

/** Returns the summaries oldest first. */
export function useCycleSummaries(): CycleSummary[] {
  const { cycles } = useCycleHistory();
  const today = useToday();
  return useMemo(() => summarizeCycles(cycles, today), [cycles, today]);
}
