import { createAccount, createAccountWithPeriods, getDate } from '../support/accounts';
import { SMALL_PHONE, test } from '../support/fixtures';

test('cycle screens', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ habitCount: 3 }));
  await device.captureScreen('today-fertile');
  await device.tapControl(/High confidence/);
  await device.captureScreen('today-prediction-sheet');
  await device.tapControl('Close');
  await device.tapControl('Period started');
  await device.selectDate(getDate(-8));
  await device.tapControl(/Started on/);
  await device.captureScreen('today-start-overlap');
  await device.tapControl('Close');
  await device.tapControl(/For wellbeing only/, 'link');
  await device.captureScreen('disclaimer-default');
  await device.tapControl('Back');

  await device.tapControl('Calendar', 'tab');
  await device.captureScreen('calendar-default');
  await device.selectDate(getDate(-9));
  await device.fillField('Note', 'Heat pad helped in the afternoon.');
  await device.captureScreen('day-log-filled');
  await device.tapControl('Add your own');
  await device.captureScreen('day-log-custom-symptom');
  await device.tapControl('Close');
  await device.tapControl('Save');
  await device.tapControl(/Today · cycle day/);
  await device.tapControl('Spotting', 'radio');
  await device.tapControl('Save');
  await device.captureScreen('day-log-period-question');
  await device.tapControl('Just spotting');

  await device.tapControl('Cycle history');
  await device.captureScreen('cycle-history-default');
  await device.tapControl(/Current/);
  await device.captureScreen('period-editor-edit');
});

test('late guide and pause', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ cycleDay: 33, habitCount: 2 }));
  await device.captureScreen('today-late');
  await device.tapControl('Calendar', 'tab');
  await device.captureScreen('calendar-late');
  await device.tapControl('Today', 'tab');
  await device.tapControl('Why am I late?');
  await device.captureScreen('late-guide-default');
  await device.tapControl('Pause predictions');
  await device.tapControl('Pregnancy', 'radio');
  await device.captureScreen('pause-default');
  await device.tapControl('Pause predictions');
  await device.expectText('Predictions are paused');
  await device.captureScreen('today-paused');
  await device.tapControl('Resume predictions');
  await device.captureScreen('today-resume-question');
});

const START_OFFSETS_BY_STATE = {
  empty: [],
  period: [-59, -30, -1],
  due: [-87, -58, -29],
  'unlogged-period': [-131, -103, -75, -19],
  'late-outside-window': [-96, -67, -38],
  'late-low-confidence': [-29],
  'late-long-cycles': [-170, -105, -35],
  'late-missing-log': [-123, -94, -65],
  'late-medical-advice': [-309, -281, -253],
};

for (const [state, startOffsets] of Object.entries(START_OFFSETS_BY_STATE)) {
  test(`Today in state ${state}`, async ({ openDevice }) => {
    const device = await openDevice(await createAccountWithPeriods(startOffsets));
    await device.captureScreen(`today-${state}`);
  });
}

test('Today offline', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ cycleDay: 26, habitCount: 3 }));
  await device.setOffline(true);
  await device.captureScreen('today-offline');
});

test('cycle screens on a small phone', async ({ openDevice }) => {
  const device = await openDevice(
    await createAccount({ cycleDay: 42, displayName: 'Alexandria Wolfeschlegelstein' }),
    SMALL_PHONE,
  );
  await device.captureScreen('today-small');
  await device.tapControl('Calendar', 'tab');
  await device.captureScreen('calendar-small');
  await device.selectDate(getDate(0));
  await device.captureScreen('day-log-small');
});

test('Today with a period that has no end', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithPeriods([-1]));
  await device.advanceDays(12);
  await device.captureScreen('today-missing-end');
  await device.callService('session', 'rejectToken', 'expired-token');
  await device.captureScreen('today-session-expired');
});
