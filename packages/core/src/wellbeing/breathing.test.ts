import { createBreathingPlan, getBreathingPosition } from './breathing';

it.each([
  ['fourSevenEight', 1, 57],
  ['box', 1, 64],
  ['fourFour', 20, 1200],
] as const)('rounds %s for %i minutes to whole breaths', (pattern, minutes, expectedSeconds) => {
  expect(createBreathingPlan(pattern, minutes).totalSeconds).toBe(expectedSeconds);
});

it.each([
  [0, 'inhale', 4],
  [3, 'inhale', 1],
  [4, 'hold', 7],
  [11, 'exhale', 8],
  [19, 'inhale', 4],
  [56, 'exhale', 1],
])('maps second %i of 4-7-8 to %s with %i left', (elapsedSeconds, action, stepSecondsLeft) => {
  const position = getBreathingPosition(createBreathingPlan('fourSevenEight', 1), elapsedSeconds);

  expect(position).toMatchObject({ step: { action }, stepSecondsLeft });
});

it('holds with empty lungs in the last step of box breathing', () => {
  const position = getBreathingPosition(createBreathingPlan('box', 1), 12);

  expect(position?.step).toMatchObject({ action: 'hold', endsFull: false });
});

it('has no position after the last breath', () => {
  expect(getBreathingPosition(createBreathingPlan('fourSevenEight', 1), 57)).toBeNull();
});
