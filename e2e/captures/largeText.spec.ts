import { getDate } from '../support/accounts';
import { LARGE_TEXT_PHONE, test } from '../support/fixtures';
import { createLongContentAccount } from '../support/longHabit';

// The tall viewport captures more of each screen than a phone shows at once.
const DEVICE_OPTIONS = { ...LARGE_TEXT_PHONE, viewport: { width: 320, height: 1400 } };

test('main screens at 200% text', async ({ openDevice }) => {
  const device = await openDevice(await createLongContentAccount(), DEVICE_OPTIONS);
  for (const name of ['Today', 'Calendar', 'Habits', 'Wellbeing', 'Circle']) {
    await device.tapControl(name, 'tab');
    await device.captureScreen(`${name.toLowerCase()}-large-text`);
  }
  for (const [fileName, name, params] of [
    ['day-log', 'DayLog', { date: getDate(0) }],
    ['habit-editor', 'HabitEditor', {}],
    ['insights', 'Insights'],
    ['settings', 'Settings'],
    ['paywall', 'Paywall'],
  ] as const) {
    await device.openScreen(name, params);
    await device.captureScreen(`${fileName}-large-text`);
  }
});
