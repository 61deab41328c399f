import '../../i18n';

import type { PushBatch } from '@tidelle/api-client';

import { ApiFailure } from '../../../test/FakeApi';
import { createTestDevice } from '../../../test/TestDevice';
import { readLocalValue } from '../../database/localValues';
import { updateProfile } from '../../database/repositories/profileRepository';
import { countUnsyncedRecords, SYNC_CURSOR } from '../../database/repositories/syncRepository';
import { createRuntime } from '../../runtime/runtime';

const PUSH_ROUTE = 'POST /sync/push';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The device starts with four pending records: a profile and three cycles. */
async function createFixture() {
  const { api: server, services } = await createTestDevice();
  const { database, records, sync } = await createRuntime(services);
  async function startSync() {
    sync.start();
    await sync.runSync();
  }
  return { server, database, records, sync, startSync };
}

function buildResults(body: unknown, rejectedId?: string) {
  return {
    results: (body as PushBatch).records.map(({ id }) =>
      id === rejectedId ? { status: 'rejected', code: 'future_date' } : { status: 'applied' },
    ),
  };
}

it('retries pending records after a server error', async () => {
  const { server, database, startSync } = await createFixture();
  server.setFailure(PUSH_ROUTE, 503, 'internal');
  await startSync();
  server.setHandler(PUSH_ROUTE, ({ body }) => buildResults(body));

  await jest.runOnlyPendingTimersAsync();

  expect(await database.read(countUnsyncedRecords)).toEqual({ pendingCount: 0, rejectedCount: 0 });
});

it('keeps a rejected record and acknowledges the others', async () => {
  const { server, database, startSync } = await createFixture();
  server.setHandler(PUSH_ROUTE, ({ body }) => buildResults(body, '2026-11-01'));

  await startSync();

  expect(await database.read(countUnsyncedRecords)).toEqual({ pendingCount: 0, rejectedCount: 1 });
});

it('pushes again a record that was edited during its request', async () => {
  const { server, records, startSync } = await createFixture();
  server.setHandler(PUSH_ROUTE, async ({ body }) => {
    await records.edit((editor) => updateProfile(editor, { typicalCycleLength: 31 }));
    return buildResults(body);
  });

  await startSync();

  expect(server.listRequests(PUSH_ROUTE)[1]?.body).toMatchObject({
    records: [{ payload: { typicalCycleLength: 31 } }],
  });
});

it('splits a batch that exceeds the body limit', async () => {
  const { server, database, startSync } = await createFixture();
  server.setHandler(PUSH_ROUTE, ({ body }) => {
    if ((body as PushBatch).records.length > 1) throw new ApiFailure(413, 'body_too_large');
    return buildResults(body);
  });

  await startSync();

  expect(await database.read(countUnsyncedRecords)).toEqual({ pendingCount: 0, rejectedCount: 0 });
});

it('combines consecutive edits into one push', async () => {
  const { server, records, startSync } = await createFixture();
  await startSync();

  for (const typicalCycleLength of [30, 31, 32])
    await records.edit((editor) => updateProfile(editor, { typicalCycleLength }));
  await jest.runOnlyPendingTimersAsync();

  expect(server.listRequests(PUSH_ROUTE)).toHaveLength(2);
});

it('writes nothing for an unchanged payload', async () => {
  const { records } = await createFixture();

  expect(
    await records.edit((editor) => updateProfile(editor, { typicalCycleLength: null })),
  ).toEqual([]);
});

it('keeps the cursor when a page cannot be stored', async () => {
  const { server, database, startSync } = await createFixture();
  const incompleteRecord = {
    entity: 'cycle',
    id: '2026-08-01',
    updatedAt: 1,
    mutationId: 'a',
    payload: {},
  };
  server.setHandler('GET /sync/pull', () => ({
    records: [incompleteRecord],
    cursor: '1',
    hasMore: false,
  }));

  await startSync();

  expect(await database.read((queries) => readLocalValue(queries, SYNC_CURSOR))).toBeNull();
});

it('keeps a page when the request for the next one fails', async () => {
  const { server, database, startSync } = await createFixture();
  server.setHandler('GET /sync/pull', ({ query }) => {
    if (query.has('since')) throw new ApiFailure(503, 'internal');
    return { records: [], cursor: '1', hasMore: true };
  });

  await startSync();

  expect(await database.read((queries) => readLocalValue(queries, SYNC_CURSOR))).toBe('1');
});

it('discards a response that arrives after stop', async () => {
  const { server, database, sync, startSync } = await createFixture();
  server.setHandler('GET /sync/pull', () => {
    sync.stop();
    return { records: [], cursor: '1', hasMore: false };
  });

  await startSync();

  expect(await database.read((queries) => readLocalValue(queries, SYNC_CURSOR))).toBeNull();
});

it('pushes every record again after the epoch changes', async () => {
  const { server, sync, startSync } = await createFixture();
  await startSync();
  server.recordLog.length = 0;
  server.setHandler('GET /sync/pull', ({ query }) => {
    if (query.has('since')) throw new ApiFailure(409, 'sync_epoch_changed');
    return { records: [], cursor: '0', hasMore: false };
  });

  await sync.runSync();

  expect(server.recordLog).toHaveLength(4);
});
