import * as fc from 'fast-check';

import { createAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { SyncClient } from '../support/SyncClient';

const DATES = ['2026-11-01', '2026-11-02', '2026-11-03'] as const;
const START_TIME = Date.parse('2026-11-10T12:00:00Z');
const PROPERTY_OPTIONS = { seed: 20261110, numRuns: 40 };

const scenarioArbitrary = fc.record({
  // Equal offsets produce equal timestamps, which mutationId must order.
  clockOffsets: fc.array(fc.constantFrom(0, 1, -3_600_000, 86_400_000), {
    minLength: 3,
    maxLength: 3,
  }),
  steps: fc.array(
    fc.record({
      deviceIndex: fc.nat(2),
      elapsedMs: fc.constantFrom(0, 1, 60_000),
      date: fc.constantFrom(...DATES),
      action: fc.constantFrom(
        'edit',
        'edit',
        'delete',
        'sync',
        'sync',
        'losePushResponse',
        'losePullResponse',
        'editDuringPush',
      ),
    }),
    { minLength: 15, maxLength: 40, size: 'max' },
  ),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

class LostResponseError extends Error {}

/** Calls `onResponse` once, after the server has handled a request to `path`. */
async function syncWithInterceptor(
  device: SyncClient,
  path: string,
  onResponse: () => Promise<void>,
) {
  const { response: interceptors } = device.api.instance.interceptors;
  interceptors.use(async (response) => {
    if (!response.config.url?.includes(path)) return response;
    interceptors.clear();
    await onResponse();
    return response;
  });
  await device.runSync().catch((error: unknown) => {
    if (!(error instanceof LostResponseError)) throw error;
  });
  interceptors.clear();
}

async function runScenario({ clockOffsets, steps }: Scenario) {
  const { token } = await createAccount({ cycleCount: 0 });
  let currentTime = START_TIME;
  const devices = clockOffsets.map(
    (offset) => new SyncClient(API_URL, token, () => new Date(currentTime + offset)),
  );
  const edits: { date: string; note: string | null; version: string }[] = [];
  const versionHistories = devices.flatMap((device) =>
    DATES.map((date) => ({ device, date, versions: [] as string[] })),
  );
  const loseResponse = () => Promise.reject(new LostResponseError());

  async function recordVersions() {
    for (const { device, date, versions } of versionHistories)
      versions.push(await device.readVersion(date));
  }

  for (const [stepIndex, { deviceIndex, elapsedMs, date, action }] of steps.entries()) {
    const device = devices[deviceIndex];
    if (!device) throw new Error(`deviceIndex ${deviceIndex} is out of range`);
    const note = action === 'delete' ? null : `step ${stepIndex}`;
    const applyEdit = async () => {
      await device.saveNote(date, note);
      edits.push({ date, note, version: await device.readVersion(date) });
    };
    currentTime += elapsedMs;
    if (action === 'edit' || action === 'delete') await applyEdit();
    if (action === 'sync') await device.runSync();
    if (action === 'losePushResponse') await syncWithInterceptor(device, '/push', loseResponse);
    if (action === 'losePullResponse') await syncWithInterceptor(device, '/pull', loseResponse);
    if (action === 'editDuringPush') await syncWithInterceptor(device, '/push', applyEdit);
    await recordVersions();
  }
  for (const device of [...devices, ...devices]) await device.runSync();
  await recordVersions();
  return { devices, edits, versionHistories };
}

test('three devices converge on the newest edit of each record', async () => {
  const property = fc.property(scenarioArbitrary, async (scenario) => {
    const { devices, edits } = await runScenario(scenario);

    edits.sort((left, right) => (left.version < right.version ? -1 : 1));
    const newestNotes = new Map(edits.map(({ date, note }) => [date, note]));
    const expectedNotes = Object.fromEntries([...newestNotes].filter(([, note]) => note !== null));
    for (const device of devices) expect(await device.readNotes()).toEqual(expectedNotes);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('no device reverts to an older version of a record', async () => {
  const property = fc.property(scenarioArbitrary, async (scenario) => {
    const { versionHistories } = await runScenario(scenario);

    for (const { versions } of versionHistories) expect(versions).toEqual(versions.toSorted());
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
