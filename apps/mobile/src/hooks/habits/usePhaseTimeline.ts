import { createPhaseTimeline, type PhaseTimeline } from '@tidelle/core';
import { useMemo } from 'react';

import { useCycleHistory } from '../cycle/useCycleHistory';
import { useProfile } from '../useProfile';
import { useToday } from '../useToday';

/** A timeline caches its predictions, so a list creates one and passes it to its cards. */
export function usePhaseTimeline(): PhaseTimeline {
  const history = useCycleHistory();
  const { pastPauses } = useProfile();
  const today = useToday();
  return useMemo(
    () => createPhaseTimeline(history, pastPauses, today),
    [history, pastPauses, today],
  );
}
