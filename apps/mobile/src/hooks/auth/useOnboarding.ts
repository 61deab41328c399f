import { useMutation } from '@tanstack/react-query';
import { DISCLAIMER_VERSION, type LocalDate } from '@tidelle/core';

import { savePeriod } from '../../database/repositories/cycleRepository';
import { updateProfile } from '../../database/repositories/profileRepository';
import { saveLocalValue } from '../../runtime/localQuery';
import { useRuntime } from '../../runtime/RuntimeContext';
import { IS_ONBOARDING } from '../../runtime/startupQueries';
import { useProfile } from '../useProfile';

interface OnboardingAnswers {
  startDate: LocalDate | null;
  typicalCycleLength: number | null;
}

export function useAcceptDisclaimer() {
  const runtime = useRuntime();
  const { clock, records } = runtime;
  const isFirstAcceptance = useProfile().disclaimerAcceptedAt === null;
  return useMutation({
    async mutationFn() {
      if (isFirstAcceptance) await saveLocalValue(runtime, IS_ONBOARDING, true);
      await records.edit((editor) =>
        updateProfile(editor, {
          disclaimerVersion: DISCLAIMER_VERSION,
          disclaimerAcceptedAt: clock.getNow().toISOString(),
          timeZone: clock.getTimeZone(),
        }),
      );
    },
  });
}

export function useFinishOnboarding() {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn({ startDate, typicalCycleLength }: OnboardingAnswers) {
      const { today } = runtime.dateStore.getState();
      await runtime.records.edit(async (editor) => {
        if (typicalCycleLength !== null) await updateProfile(editor, { typicalCycleLength });
        if (startDate !== null)
          await savePeriod(editor, { period: { startDate, endDate: null } }, today);
      });
      await saveLocalValue(runtime, IS_ONBOARDING, false);
    },
  });
}
