import type { SyncEntity } from '@tidelle/api-client';
import isEqual from 'fast-deep-equal';

import { getRecordId, type Payloads } from './entities';
import type { Queries } from './LocalDatabase';
import { readPayloads, readVersions, writeRecords } from './recordTables';

export interface RecordKey {
  entity: SyncEntity;
  id: string;
}

export interface RecordChange extends RecordKey {
  /** `undefined` when the record did not exist. */
  previousPayload: Payloads[SyncEntity] | undefined;
}

export interface VersionSource {
  getNow(): Date;
  createMutationId(): string;
}

/** Writes synced records within one transaction and marks them as pending. */
export class RecordEditor {
  readonly changes: RecordChange[] = [];

  constructor(
    readonly queries: Queries,
    private readonly versionSource: VersionSource,
  ) {}

  saveRecord<Entity extends SyncEntity>(entity: Entity, payload: Payloads[Entity]): Promise<void> {
    return this.saveRecords(entity, [payload]);
  }

  saveRecords<Entity extends SyncEntity>(
    entity: Entity,
    payloads: readonly Payloads[Entity][],
  ): Promise<void> {
    return this.writePayloads(
      entity,
      new Map(payloads.map((payload) => [getRecordId(entity, payload), payload])),
    );
  }

  deleteRecords(entity: SyncEntity, ids: readonly string[]): Promise<void> {
    return this.writePayloads(entity, new Map(ids.map((id) => [id, undefined])));
  }

  /** An `undefined` payload deletes its record. A payload equal to the stored one is skipped. */
  async writePayloads(
    entity: SyncEntity,
    payloads: Map<string, Payloads[SyncEntity] | undefined>,
  ): Promise<void> {
    if (payloads.size === 0) return;
    const ids = [...payloads.keys()];
    const storedPayloads = await readPayloads(this.queries, entity, ids);
    const changedIds = ids.filter((id) => !isEqual(storedPayloads.get(id), payloads.get(id)));
    const storedVersions = await readVersions(this.queries, entity, changedIds);
    const now = this.versionSource.getNow().getTime();

    const records = changedIds.map((id) => ({
      entity,
      id,
      payload: payloads.get(id),
      // An edit must supersede the version that it replaces even when this clock is behind.
      updatedAt: Math.max(now, (storedVersions.get(id)?.updatedAt ?? 0) + 1),
      mutationId: this.versionSource.createMutationId(),
    }));
    await writeRecords(this.queries, entity, records, 'pending');
    for (const id of changedIds)
      this.changes.push({ entity, id, previousPayload: storedPayloads.get(id) });
  }
}
