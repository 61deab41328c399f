import {
  pullRecords,
  pushRecords,
  type Client,
  type PullPage,
  type PushResult,
  type SyncRecord,
} from '@tidelle/api-client';

import type { Queries } from '../../database/LocalDatabase';
import { readLocalValue, writeLocalValue } from '../../database/localValues';
import type { RecordStore } from '../../database/RecordStore';
import {
  applyPushResults,
  applyRemoteRecords,
  listPendingRecords,
  requeueRecords,
  SYNC_CURSOR,
} from '../../database/repositories/syncRepository';
import { getApiError, getHttpStatus } from '../api/apiError';

const PUSH_BATCH_SIZE = 200;

interface SyncContext {
  api: Client;
  records: RecordStore;
  signal: AbortSignal;
  onPagePulled?: (recordCount: number) => void;
}

/** Checks the signal inside the transaction, so a response never reaches another owner's database. */
async function commitResponse(
  { records, signal }: SyncContext,
  operation: (queries: Queries) => Promise<SyncRecord[]>,
): Promise<void> {
  const changedRecords = await records.database.write((queries) => {
    if (signal.aborted) throw new Error('sync was aborted');
    return operation(queries);
  });
  await records.publishChanges(changedRecords, 'remote');
}

/** Splits a batch that exceeds the server's body limit. */
async function sendBatch(context: SyncContext, batch: SyncRecord[]): Promise<PushResult[]> {
  try {
    const { data } = await pushRecords({
      client: context.api,
      signal: context.signal,
      body: { records: batch },
    });
    return data.results;
  } catch (error) {
    if (getHttpStatus(error) !== 413) throw error;
    if (batch.length === 1) return [{ status: 'rejected', code: 'body_too_large' }];
    const middleIndex = Math.floor(batch.length / 2);
    return [
      ...(await sendBatch(context, batch.slice(0, middleIndex))),
      ...(await sendBatch(context, batch.slice(middleIndex))),
    ];
  }
}

async function pushPendingRecords(context: SyncContext): Promise<void> {
  for (;;) {
    const batch = await context.records.database.read((queries) =>
      listPendingRecords(queries, PUSH_BATCH_SIZE),
    );
    if (batch.length === 0) return;
    const results = await sendBatch(context, batch);
    await commitResponse(context, (queries) => applyPushResults(queries, batch, results));
  }
}

async function fetchPage({ api, signal }: SyncContext, cursor: string | null): Promise<PullPage> {
  const { data } = await pullRecords({
    client: api,
    signal,
    query: { since: cursor ?? undefined },
  });
  return data;
}

async function storePage(context: SyncContext, page: PullPage): Promise<void> {
  await commitResponse(context, async (queries) => {
    await writeLocalValue(queries, SYNC_CURSOR, page.cursor);
    return applyRemoteRecords(queries, page.records);
  });
  context.onPagePulled?.(page.records.length);
}

/** Downloads each page while the previous one is stored. */
async function pullRemoteRecords(context: SyncContext): Promise<void> {
  const cursor = await context.records.database.read((queries) =>
    readLocalValue(queries, SYNC_CURSOR),
  );
  let page = await fetchPage(context, cursor);
  while (page.hasMore)
    [page] = await Promise.all([fetchPage(context, page.cursor), storePage(context, page)]);
  await storePage(context, page);
}

/** Pushes every pending record and then pulls until the local data is current. */
export async function syncRecords(context: SyncContext): Promise<void> {
  await pushPendingRecords(context);
  try {
    await pullRemoteRecords(context);
  } catch (error) {
    if (getApiError(error).code !== 'sync_epoch_changed') throw error;
    // The server was restored from a backup and may have lost acknowledged records.
    await commitResponse(context, async (queries) => {
      await requeueRecords(queries, 'synced');
      await writeLocalValue(queries, SYNC_CURSOR, null);
      return [];
    });
    await syncRecords(context);
  }
}
