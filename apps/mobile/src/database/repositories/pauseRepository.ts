import { addDays, normalizeCycles, type LocalDate, type PauseReason } from '@tidelle/core';

import type { RecordEditor } from '../RecordEditor';
import { listCycles, updateCycleFlags } from './cycleRepository';
import { readProfile, updateProfile } from './profileRepository';

export async function pausePredictions(
  editor: RecordEditor,
  pauseReason: PauseReason,
  today: LocalDate,
): Promise<void> {
  await updateProfile(editor, { pausedSince: today, pauseReason });
  const currentCycle = normalizeCycles(await listCycles(editor.queries)).at(-1);
  if (currentCycle)
    await updateCycleFlags(editor, { startDate: currentCycle.startDate, excluded: true });
}

/** `newCycleStartDate` names a cycle that begins after the pause and therefore counts again. */
export async function resumePredictions(
  editor: RecordEditor,
  newCycleStartDate: LocalDate | null,
  today: LocalDate,
): Promise<void> {
  const { pausedSince, pastPauses } = await readProfile(editor.queries);
  if (pausedSince === null) return;
  const endedPauses =
    pausedSince < today ? [{ startDate: pausedSince, endDate: addDays(today, -1) }] : [];
  await updateProfile(editor, {
    pausedSince: null,
    pauseReason: null,
    pastPauses: [...pastPauses, ...endedPauses],
  });
  if (newCycleStartDate !== null)
    await updateCycleFlags(editor, { startDate: newCycleStartDate, excluded: false });
}
