import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp, pressControl, type DeviceOptions } from '../../../test/TestDevice';

async function openCalendar(options?: DeviceOptions) {
  await launchApp(options);
  await pressControl('Calendar', 'tab');
}

it('marks the entries of an earlier month', async () => {
  const entry = { date: '2026-10-15', flow: null, mood: null, symptoms: [], note: 'Sample' };
  await openCalendar({ seedRecords: (editor) => editor.saveRecord('dayEntry', entry) });

  await pressControl('Previous month');

  expect(await screen.findByLabelText(/15 October.*has a log/)).toBeOnTheScreen();
});

it('marks a day after its entry is saved', async () => {
  await openCalendar();
  await pressControl(/Monday,? 9 November/);

  await pressControl('Calm', 'radio');
  await pressControl('Save');

  expect(await screen.findByLabelText(/ 9 November.*has a log/)).toBeOnTheScreen();
});

it('announces the new month to screen readers', async () => {
  await openCalendar();

  await pressControl('Next month');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('December 2026');
});

it('announces the return to the current month', async () => {
  await openCalendar();
  await pressControl('Next month');

  await pressControl('Back to today');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('November 2026');
});

it('returns to the current month', async () => {
  await openCalendar();
  await pressControl('Next month');

  await pressControl('Back to today');

  expect(await screen.findByLabelText(/10 November, today/)).toBeOnTheScreen();
});
