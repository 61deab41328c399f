import { randomUUID } from 'node:crypto';
import { createClient, type Client } from '@tidelle/api-client';
import type { LocalDate } from '@tidelle/core';

import { LocalDatabase } from '../../apps/mobile/src/database/LocalDatabase';
import { RecordStore } from '../../apps/mobile/src/database/RecordStore';
import { readPayloads, readVersions } from '../../apps/mobile/src/database/recordTables';
import { saveDayEntry } from '../../apps/mobile/src/database/repositories/dayEntryRepository';
import { syncRecords } from '../../apps/mobile/src/services/sync/syncRecords';
import { createMemoryDatabaseFile } from '../../apps/mobile/test/memoryDatabaseFile';

/** The app's real database and sync code, without its screens. */
export class SyncClient {
  readonly api: Client;
  private readonly records: RecordStore;

  constructor(baseURL: string, token: string, getNow = () => new Date()) {
    this.api = createClient({ baseURL, auth: token, throwOnError: true });
    this.records = new RecordStore(new LocalDatabase(createMemoryDatabaseFile()), {
      getNow,
      createMutationId: randomUUID,
    });
  }

  /** A `null` note deletes the entry. */
  async saveNote(date: LocalDate, note: string | null): Promise<void> {
    await this.records.edit((editor) =>
      saveDayEntry(editor, { date, flow: null, mood: null, symptoms: [], note }),
    );
  }

  async readNotes(): Promise<Record<LocalDate, string | null>> {
    const entries = await this.records.database.read((queries) =>
      readPayloads(queries, 'dayEntry'),
    );
    return Object.fromEntries([...entries].map(([date, { note }]) => [date, note]));
  }

  /** Returns a string that sorts in version order, or an empty string for an unknown record. */
  async readVersion(date: LocalDate): Promise<string> {
    const version = (
      await this.records.database.read((queries) => readVersions(queries, 'dayEntry', [date]))
    ).get(date);
    return version ? `${new Date(version.updatedAt).toISOString()} ${version.mutationId}` : '';
  }

  runSync(): Promise<void> {
    return syncRecords({
      api: this.api,
      records: this.records,
      signal: new AbortController().signal,
    });
  }
}
