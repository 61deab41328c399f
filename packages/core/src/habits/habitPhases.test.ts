import { toggleHabitPhase } from './habitPhases';

it('selects hidden fertile days with the follicular phase', () => {
  expect(toggleHabitPhase(['pms'], 'follicular', true)).toEqual(['follicular', 'fertile', 'pms']);
});

it('deselects hidden fertile days with the follicular phase', () => {
  expect(toggleHabitPhase(['fertile', 'pms'], 'follicular', true)).toEqual(['pms']);
});
