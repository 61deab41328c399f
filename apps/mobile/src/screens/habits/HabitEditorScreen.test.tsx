import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toHabitDraft, type HabitDraft } from '@tidelle/core';

import { createHabit, seedHabits, STRETCH_STEPS } from '../../../test/habits';
import {
  fillField,
  launchApp,
  pressControl,
  type DeviceOptions,
  type TestDevice,
} from '../../../test/TestDevice';
import { listHabits } from '../../database/repositories/habitRepository';

const STRETCH = createHabit('Stretch', { steps: STRETCH_STEPS });

async function openEditor(habit = STRETCH, options?: DeviceOptions) {
  const device = await launchApp({ ...options, seedRecords: seedHabits([habit]) });
  await device.openScreen('HabitEditor', { habitId: habit.id, draft: toHabitDraft(habit) });
  return device;
}

async function expectStoredDraft(device: TestDevice, expected: Partial<HabitDraft>) {
  await waitFor(() => expect(screen.queryByText('Edit habit')).not.toBeOnTheScreen());
  const habits = await device.runtime.database.read(listHabits);
  expect(habits.map(toHabitDraft)).toMatchObject([expected]);
}

it('saves the name, icon and colour', async () => {
  const device = await openEditor();

  await fillField('Name', ' Yoga ');
  await pressControl('🧘', 'radio');
  await pressControl('Teal', 'radio');
  await pressControl('Save');

  await expectStoredDraft(device, { name: 'Yoga', emoji: '🧘', color: '#1FAE99' });
});

it('saves the weekdays and phases', async () => {
  const device = await openEditor();

  await pressControl('Sunday', 'checkbox');
  await pressControl('PMS', 'checkbox');
  await pressControl('Save');

  await expectStoredDraft(device, { weekdays: [1, 2, 3, 4, 5, 6], phases: ['pms'] });
});

it('keeps the ids of reordered steps', async () => {
  const device = await openEditor();

  await pressControl('Move step 2 up');
  await pressControl('Save');

  await expectStoredDraft(device, { steps: [...STRETCH_STEPS].reverse() });
});

it('removes a step', async () => {
  const device = await openEditor();

  await pressControl('Remove step 1');
  await pressControl('Save');

  await expectStoredDraft(device, { steps: STRETCH_STEPS.slice(1) });
});

it('saves the time from the time picker', async () => {
  const device = await openEditor(STRETCH, {
    services: {
      timePicker: { kind: 'dialog', openDialog: (_time, onChange) => onChange('21:30') },
    },
  });

  await fireEvent(await screen.findByLabelText('Reminder'), 'valueChange', true);
  await pressControl(/Reminder time/);
  await pressControl('Save');

  await expectStoredDraft(device, { reminderTime: '21:30' });
});

it.each([
  ['Name', ' ', 'Give your habit a name.'],
  ['Name', 'a'.repeat(61), 'Please shorten this to 60 characters.'],
  ['Step 2', ' ', 'Name this step, or remove it.'],
])('rejects %s %j', async (label, text, message) => {
  await openEditor();

  await fillField(label, text);
  await pressControl('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('requires a weekday', async () => {
  await openEditor(createHabit('Swim', { weekdays: [2] }));

  await pressControl('Tuesday', 'checkbox');
  await pressControl('Save');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

it('offers no eleventh step', async () => {
  const steps = Array.from({ length: 9 }, (_value, index) => ({
    id: `step-${index}`,
    title: 'Breathe',
  }));
  await openEditor(createHabit('Stretch', { steps }));

  await pressControl('Add a step');

  expect(screen.queryByText('Add a step')).not.toBeOnTheScreen();
});

it('orders the weekdays by the week start', async () => {
  await openEditor(STRETCH, { profile: { weekStart: 6 } });

  const weekdays = await screen.findAllByRole('checkbox', { name: /day$/ });

  expect(weekdays[0]).toHaveAccessibleName('Saturday');
});

it('offers no fertile phase when fertile days are hidden', async () => {
  await openEditor(STRETCH, { profile: { hideFertileDays: true } });
  await screen.findByRole('checkbox', { name: 'Follicular' });

  expect(screen.queryByText(/Fertile/)).not.toBeOnTheScreen();
});

it('asks before discarding a change', async () => {
  await openEditor();

  await fillField('Name', 'Yoga');
  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
