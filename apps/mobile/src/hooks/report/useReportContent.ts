import { buildDoctorReport, REPORT_CYCLE_COUNTS } from '@tidelle/core';
import { useMemo } from 'react';

import { buildReportContent } from '../../services/report/reportContent';
import { useSession } from '../auth/useSession';
import { useCycleHistory, useMeasuredCycles } from '../cycle/useCycleHistory';
import { useDayEntries } from '../cycle/useDayEntries';
import { useToday } from '../useToday';

const MAX_CYCLE_COUNT = Math.max(...REPORT_CYCLE_COUNTS);

/** `data` is `undefined` until the entries are loaded, and `null` when no cycle is logged. */
export function useReportContent(cycleCount: number) {
  const today = useToday();
  const { cycles } = useCycleHistory();
  const displayName = useSession().account?.displayName ?? null;
  // The query covers the longest range, so changing cycleCount has no loading state.
  const startDate = useMeasuredCycles().slice(-MAX_CYCLE_COUNT)[0]?.startDate ?? today;
  const { data: entries, error, refetch } = useDayEntries({ startDate, endDate: today });

  const data = useMemo(() => {
    const report = entries && buildDoctorReport({ cycles, entries, cycleCount, today });
    return report && buildReportContent(report, displayName);
  }, [cycles, entries, cycleCount, today, displayName]);
  return { data, error, refetch };
}
