import { screen } from '@testing-library/react-native';
import type { Block } from '@tidelle/api-client';

import { launchApp, pressControl } from '../../../test/TestDevice';

async function openBlockedPeople() {
  const device = await launchApp();
  let blocks: Block[] = [
    { id: 'block-1', authorName: null, group: 'venting', createdAt: '2026-11-08T12:00:00Z' },
  ];
  device.api.setHandler('GET /blocks', () => ({ blocks }));
  device.api.setHandler('DELETE /blocks/block-1', () => {
    blocks = [];
  });
  await device.openScreen('BlockedPeople');
}

it('describes an anonymous block by its group and date', async () => {
  await openBlockedPeople();

  expect(await screen.findByText('Anonymous author')).toBeOnTheScreen();
  expect(screen.getByText('Blocked in Venting on 8 Nov')).toBeOnTheScreen();
});

it('shows the empty state after the last unblock', async () => {
  await openBlockedPeople();

  await pressControl('Unblock');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
