import { createAccount, createAccountWithPeriods } from '../support/accounts';
import type { Device } from '../support/Device';
import { SMALL_PHONE, test } from '../support/fixtures';

const HEADING_TOP_OFFSET = 90;

async function scrollToHeading(device: Device, heading: string) {
  const bounds = await device.getControl(heading, 'heading').boundingBox();
  await device.page.mouse.move(8, 300);
  await device.page.mouse.wheel(0, Number(bounds?.y) - HEADING_TOP_OFFSET);
}

test('Insights and the doctor report', async ({ openDevice }) => {
  const device = await openDevice(
    await createAccount({ isPremium: true, cycleCount: 14, habitCount: 3 }),
  );
  await device.tapControl('Insights');
  await device.expectText('Your patterns');
  await device.captureScreen('insights-default');
  await device.tapControl(/-day cycle/, 'radio');
  await device.captureScreen('insights-oldest-cycle');
  await scrollToHeading(device, 'Your patterns');
  await device.captureScreen('insights-patterns');
  await device.page.mouse.wheel(0, 2000);
  await device.captureScreen('insights-habits');

  await device.tapControl('Doctor report');
  await device.expectText('Preview');
  await device.captureScreen('report-default');
  await scrollToHeading(device, 'Cycles');
  await device.captureScreen('report-cycles');
  await device.page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('createObjectURL failed');
    };
  });
  await device.tapControl('Create and share PDF');
  await scrollToHeading(device, 'Moods');
  await device.captureScreen('report-error');
});

const START_OFFSETS_BY_STATE = {
  empty: [],
  'one-cycle': [-10],
  'two-cycles': [-32, -2],
  'long-interval': [-726, -698, -668, -68, -39, -10],
};

for (const [state, startOffsets] of Object.entries(START_OFFSETS_BY_STATE)) {
  test(`Insights and the report of a free account in state ${state}`, async ({ openDevice }) => {
    const device = await openDevice(await createAccountWithPeriods(startOffsets));
    await device.tapControl('Insights');
    await device.captureScreen(`insights-${state}`);
    await device.tapControl('Doctor report');
    await device.captureScreen(`report-${state}`);
  });
}

test('Insights while the period is late', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ cycleDay: 36, habitCount: 2 }));
  await device.tapControl('Insights');
  await device.captureScreen('insights-late');
  await scrollToHeading(device, 'Your patterns');
  await device.captureScreen('insights-late-patterns');
});

test('120 cycles on a small phone', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ cycleCount: 120 }), SMALL_PHONE);
  await device.tapControl('Insights');
  await device.tapControl(/in progress/, 'radio');
  await device.captureScreen('insights-small');
  await device.tapControl('Doctor report');
  await device.captureScreen('report-small');
});
