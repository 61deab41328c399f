import type { HabitDraft, LocalDate } from '@tidelle/core';

import { AchievementsScreen } from '../../screens/achievements/AchievementsScreen';
import { HabitDetailScreen } from '../../screens/habits/HabitDetailScreen';
import { HabitEditorScreen } from '../../screens/habits/HabitEditorScreen';
import { MODAL_OPTIONS, RootStack } from '../RootStack';

export type HabitParamList = {
  Achievements: undefined;
  /** `date` is the selected day and defaults to today. */
  HabitDetail: { habitId: string; date?: LocalDate };
  /** `draft` holds the initial values. Without `habitId`, saving creates a habit. */
  HabitEditor: { habitId?: string; draft?: HabitDraft };
};

export const habitRoutes = (
  <>
    <RootStack.Screen name="Achievements" component={AchievementsScreen} />
    <RootStack.Screen name="HabitDetail" component={HabitDetailScreen} />
    <RootStack.Screen name="HabitEditor" component={HabitEditorScreen} options={MODAL_OPTIONS} />
  </>
);
