import { createAccount, createAccountWithPeriods } from '../support/accounts';
import type { Device } from '../support/Device';
import { SMALL_PHONE, test } from '../support/fixtures';

async function scrollToText(device: Device, text: string) {
  await device
    .getText(text)
    .first()
    .evaluate((element) => {
      element.scrollIntoView();
      // The call also scrolls the body, which a phone does not have.
      document.body.scrollTo(0, 0);
      window.scrollTo(0, 0);
    });
}

test('habit screens', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ habitCount: 5 }));
  await scrollToText(device, 'Today’s habits');
  await device.captureScreen('today-habits');
  await device.tapControl('Read ten pages', 'checkbox');
  for (const checkbox of (
    await device.page.getByRole('checkbox', { checked: false }).all()
  ).reverse())
    await checkbox.click();
  await device.expectText('All done for today');
  await scrollToText(device, 'Today’s habits');
  await device.captureScreen('today-habits-done');
  await device.tapControl('Read ten pages', 'checkbox');

  await device.tapControl('Habits', 'tab');
  await device.captureScreen('habits-permission');
  await device.tapControl(/notifications/i);
  await device.captureScreen('habits-default');
  await device.tapControl(/this week/);
  await device.captureScreen('achievements-default');
  await device.tapControl('Back');

  await device.openScreen('Insights');
  await scrollToText(device, 'Habit completion');
  await device.captureScreen('insights-habit-phases');
  await device.tapControl('Back');

  await device.tapControl(/^Evening wind-down/);
  await device.captureScreen('habit-detail-default');
  await scrollToText(device, 'By cycle phase');
  await device.captureScreen('habit-detail-phases');
  await device.tapControl('Edit habit');
  await device.captureScreen('habit-editor-default');
  await scrollToText(device, 'Cycle phases');
  await device.captureScreen('habit-editor-steps');
  await device.tapControl('Close');
  await device.tapControl('Archive habit');
  await scrollToText(device, 'Evening wind-down');
  await device.captureScreen('habit-detail-archived');
  await device.tapControl('Back');
  await scrollToText(device, 'Archived');
  await device.captureScreen('habits-archived');
  await device.tapControl(/^Swap coffee for tea/);
  await device.captureScreen('habit-detail-outside-phase');
  await device.openScreen('HabitDetail', { habitId: 'deleted' });
  await device.captureScreen('habit-detail-deleted');
});

test('first habit', async ({ openDevice }) => {
  const device = await openDevice(await createAccountWithPeriods([-10]));
  await device.tapControl('Log today');
  await device.tapControl('Calm', 'radio');
  await device.tapControl('Save');
  await device.expectText('New achievement');
  await device.captureScreen('achievement-celebration');
  await device.getText('New achievement').waitFor({ state: 'hidden' });
  await device.tapControl(/^Add a habit/);
  await device.captureScreen('habits-empty');
  await device.tapControl('New habit');
  await device.tapControl('Save');
  await device.captureScreen('habit-editor-invalid');
});

test('long habit on a small phone', async ({ openDevice }) => {
  const name = 'Stretch, breathe and unwind properly before going to bed, ok';
  const device = await openDevice(await createAccount({ habitCount: 2 }), SMALL_PHONE);
  await device.tapControl('Habits', 'tab');
  await device.tapControl('New habit');
  await device.fillField('Name', name);
  await scrollToText(device, 'New habit');
  await device.captureScreen('habit-editor-small');
  for (let stepNumber = 1; stepNumber <= 10; stepNumber += 1) {
    await device.tapControl('Add a step');
    await device.fillField(
      `Step ${stepNumber}`,
      `Hold stretch number ${stepNumber} for five slow, full breaths`,
    );
  }
  await scrollToText(device, 'Colour');
  await device.captureScreen('habit-editor-schedule-small');
  await device.tapControl('Save');
  await device.getControl('New habit').waitFor();
  await scrollToText(device, name);
  await device.captureScreen('habits-small');
  await device.tapControl(/^Stretch/);
  await device.captureScreen('habit-detail-small');
  await scrollToText(device, 'History');
  await device.captureScreen('habit-detail-history-small');
  await device.tapControl('Back');
  await device.tapControl('Today', 'tab');
  await scrollToText(device, name);
  await device.captureScreen('today-habits-small');
  await device.openScreen('Achievements');
  await device.captureScreen('achievements-small');
  await device.openScreen('Insights');
  await scrollToText(device, 'Days done out of days scheduled. Phases are estimates.');
  await device.captureScreen('insights-achievements-small');
});
