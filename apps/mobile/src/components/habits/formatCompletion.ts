import type { Completion } from '@tidelle/core';
import { t } from 'i18next';

export function formatCompletion({ doneCount, scheduledCount }: Completion): string {
  return scheduledCount === 0
    ? t('habits.noDays')
    : t('habits.completion', { doneCount, count: scheduledCount });
}
