import { AxeBuilder } from '@axe-core/playwright';

import { createAccount, getDate } from '../support/accounts';
import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';

const DEVICE_OPTIONS = { reducedMotion: 'reduce' } as const;

const SCREENS: [title: string, name: string, params?: object][] = [
  ['Today’s habits', 'Tabs', { screen: 'Today' }],
  ['Predicted', 'Tabs', { screen: 'Calendar' }],
  ['Drink water', 'Tabs', { screen: 'Habits' }],
  ['Sounds', 'Tabs', { screen: 'Wellbeing' }],
  ['Need help right now?', 'Tabs', { screen: 'Circle' }],
  ['Symptoms', 'DayLog', { date: getDate(0) }],
  ['Cycle history', 'CycleHistory'],
  ['Add a period', 'PeriodEditor', {}],
  ['Cycle phases', 'HabitEditor', {}],
  ['Habit completion', 'Insights'],
  ['Doctor report', 'DoctorReport'],
  ['Share cycle', 'ShareCycle'],
  ['Your data', 'Settings'],
  ['Monthly', 'Paywall'],
];

async function listViolations({ page }: Device): Promise<string[]> {
  const descriptions = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .exclude('[data-testid=dev-menu-handle]')
      // Screens below the top one stay in the document.
      .exclude('[aria-hidden=true]')
      .analyze();
    descriptions.push(
      ...violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
      ),
    );
  }
  return descriptions;
}

test('Welcome has no WCAG violation', async ({ openDevice }) => {
  const device = await openDevice(undefined, DEVICE_OPTIONS);
  await device.expectText('Email me a code');

  expect(await listViolations(device)).toEqual([]);
});

test('the late state has no WCAG violation', async ({ openDevice }) => {
  const device = await openDevice(await createAccount({ cycleDay: 33 }), DEVICE_OPTIONS);

  expect(await listViolations(device)).toEqual([]);
});

for (const [title, name, params] of SCREENS) {
  test(`${name} with "${title}" has no WCAG violation`, async ({ openDevice }) => {
    const device = await openDevice(await createAccount({ habitCount: 3 }), DEVICE_OPTIONS);

    await device.openScreen(name, params);
    await device.expectText(title);

    expect(await listViolations(device)).toEqual([]);
  });
}
