import { getCycleDay } from '../cycles';
import type { DayEntry } from '../dayEntries/dayEntry';
import type { CycleSummary } from './cycleSummaries';

/** A day entry with its position in a cycle. */
export interface CycleEntry extends DayEntry {
  cycle: CycleSummary;
  cycleDay: number;
}

export function listCycleEntries(cycle: CycleSummary, entries: readonly DayEntry[]): CycleEntry[] {
  return entries
    .filter(({ date }) => date >= cycle.startDate && date <= cycle.lastDate)
    .map((entry) => ({ ...entry, cycle, cycleDay: getCycleDay(cycle.startDate, entry.date) }));
}

function groupEntries<Key>(
  entries: readonly CycleEntry[],
  getKeys: (entry: CycleEntry) => Iterable<Key>,
): [Key, CycleEntry[]][] {
  const groups = new Map<Key, CycleEntry[]>();
  for (const entry of entries) {
    for (const key of getKeys(entry)) {
      const group = groups.get(key) ?? [];
      group.push(entry);
      groups.set(key, group);
    }
  }
  return [...groups];
}

export function groupBySymptom(entries: readonly CycleEntry[]) {
  return groupEntries(entries, ({ symptoms }) => new Set(symptoms));
}

export function groupByMood(entries: readonly CycleEntry[]) {
  return groupEntries(entries, ({ mood }) => (mood === null ? [] : [mood]));
}
