import { DEFAULT_PROFILE, type Profile } from '@tidelle/core';

import { PROFILE_ID } from '../entities';
import type { Queries } from '../LocalDatabase';
import type { RecordEditor } from '../RecordEditor';
import { readPayloads } from '../recordTables';

export async function readProfile(queries: Queries): Promise<Profile> {
  return (await readPayloads(queries, 'profile')).get(PROFILE_ID) ?? DEFAULT_PROFILE;
}

export async function updateProfile(
  editor: RecordEditor,
  changes: Partial<Profile>,
): Promise<void> {
  await editor.saveRecord('profile', { ...(await readProfile(editor.queries)), ...changes });
}
