import type {
  AchievementPayload,
  CyclePayload,
  DayEntryPayload,
  HabitCheckPayload,
  HabitPayload,
  ProfilePayload,
  SyncEntity,
} from '@tidelle/api-client';

import { achievements, cycles, dayEntries, habitChecks, habits, profiles } from './schema';

export interface Payloads {
  profile: ProfilePayload;
  cycle: CyclePayload;
  dayEntry: DayEntryPayload;
  habit: HabitPayload;
  habitCheck: HabitCheckPayload;
  achievement: AchievementPayload;
}

export const PROFILE_ID = 'profile';

export const ENTITY_TABLES = {
  profile: profiles,
  cycle: cycles,
  dayEntry: dayEntries,
  habit: habits,
  habitCheck: habitChecks,
  achievement: achievements,
} satisfies { [Entity in SyncEntity]: { $inferSelect: Payloads[Entity] } };

// Natural ids make two offline devices converge on one record.
const ID_SELECTORS: { [Entity in SyncEntity]: (payload: Payloads[Entity]) => string } = {
  profile: () => PROFILE_ID,
  cycle: (cycle) => cycle.startDate,
  dayEntry: (entry) => entry.date,
  habit: (habit) => habit.id,
  habitCheck: (check) => `${check.habitId}:${check.stepId}:${check.date}`,
  achievement: (achievement) => achievement.code,
};

export function getRecordId<Entity extends SyncEntity>(
  entity: Entity,
  payload: Payloads[Entity],
): string {
  return ID_SELECTORS[entity](payload);
}

export function groupByEntity<Item extends { entity: SyncEntity }>(
  items: readonly Item[],
): Map<SyncEntity, Item[]> {
  const groups = new Map<SyncEntity, Item[]>();
  for (const item of items) {
    const group = groups.get(item.entity);
    if (group) group.push(item);
    else groups.set(item.entity, [item]);
  }
  return groups;
}
