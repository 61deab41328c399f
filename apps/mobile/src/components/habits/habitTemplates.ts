import { listWeekdays, type HabitDraft } from '@tidelle/core';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { HABIT_COLORS } from '../../constants/theme';

const [INDIGO, ROSE, TEAL, , BLUE, ORCHID] = HABIT_COLORS;

export const EMPTY_HABIT_DRAFT: HabitDraft = {
  name: '',
  emoji: '🌱',
  color: INDIGO,
  reminderTime: null,
  weekdays: listWeekdays(0),
  phases: [],
  steps: [],
};

export function createHabitTemplates(): HabitDraft[] {
  const windDownSteps = [t('habits.templates.phoneAway'), t('habits.templates.read')].map(
    (title) => ({
      id: randomUUID(),
      title,
    }),
  );
  const templates: Partial<HabitDraft>[] = [
    { name: t('habits.templates.water'), emoji: '💧', color: BLUE },
    { name: t('habits.templates.warmth'), emoji: '🛁', color: ROSE, phases: ['menstruation'] },
    { name: t('habits.templates.windDown'), emoji: '🌙', steps: windDownSteps },
    { name: t('habits.templates.tea'), emoji: '🍵', color: ORCHID, phases: ['pms'] },
    { name: t('habits.templates.walk'), emoji: '👟', color: TEAL, weekdays: [1, 3, 5] },
  ];
  return templates.map((template) => ({ ...EMPTY_HABIT_DRAFT, ...template }));
}
