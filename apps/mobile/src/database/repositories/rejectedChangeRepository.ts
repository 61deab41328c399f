import type { LocalDate } from '@tidelle/core';

import type { Queries } from '../LocalDatabase';
import type { RecordKey } from '../RecordEditor';
import { habits } from '../schema';
import { listRejectedRecords } from './syncRepository';

type ChangeSubject =
  | { entity: 'profile' | 'achievement' }
  | { entity: 'cycle' | 'dayEntry'; date: LocalDate }
  | { entity: 'habit'; habitName: string | undefined }
  | { entity: 'habitCheck'; habitName: string | undefined; date: LocalDate };

/** `habitName` is `undefined` when the habit is deleted. */
export type RejectedChange = ChangeSubject & { id: string; rejectionCode: string | null };

/** Derives the subject from the natural id, because a tombstone has no payload. */
function getSubject({ entity, id }: RecordKey, habitNames: Map<string, string>): ChangeSubject {
  switch (entity) {
    case 'cycle':
    case 'dayEntry':
      return { entity, date: id };
    case 'habit':
      return { entity, habitName: habitNames.get(id) };
    case 'habitCheck': {
      const [habitId = '', , date = ''] = id.split(':');
      return { entity, habitName: habitNames.get(habitId), date };
    }
    default:
      return { entity };
  }
}

export async function listRejectedChanges(queries: Queries): Promise<RejectedChange[]> {
  const records = await listRejectedRecords(queries);
  const habitRows = await queries.select({ id: habits.id, name: habits.name }).from(habits);
  const habitNames = new Map(habitRows.map(({ id, name }) => [id, name]));
  return records.map((record) => ({
    ...getSubject(record, habitNames),
    id: record.id,
    rejectionCode: record.rejectionCode,
  }));
}
