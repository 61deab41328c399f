import { calculateSum } from '../statistics/statistics';

export const MIN_BREATHING_MINUTES = 1;
export const MAX_BREATHING_MINUTES = 20;
export const BREATHING_PATTERNS = ['fourSevenEight', 'box', 'fourFour'] as const;

export type BreathingPattern = (typeof BREATHING_PATTERNS)[number];

export interface BreathingStep {
  action: 'inhale' | 'hold' | 'exhale';
  seconds: number;
  /** The lungs are full when the step ends. */
  endsFull: boolean;
}

const BREATHING_STEPS: Record<BreathingPattern, readonly BreathingStep[]> = {
  fourSevenEight: [
    { action: 'inhale', seconds: 4, endsFull: true },
    { action: 'hold', seconds: 7, endsFull: true },
    { action: 'exhale', seconds: 8, endsFull: false },
  ],
  box: [
    { action: 'inhale', seconds: 4, endsFull: true },
    { action: 'hold', seconds: 4, endsFull: true },
    { action: 'exhale', seconds: 4, endsFull: false },
    { action: 'hold', seconds: 4, endsFull: false },
  ],
  fourFour: [
    { action: 'inhale', seconds: 4, endsFull: true },
    { action: 'exhale', seconds: 4, endsFull: false },
  ],
};

export interface BreathingPlan {
  steps: readonly BreathingStep[];
  breathSeconds: number;
  breathCount: number;
  totalSeconds: number;
}

export interface BreathingPosition {
  step: BreathingStep;
  stepIndex: number;
  stepSecondsLeft: number;
}

/** Rounds `minutes` to whole breaths, so that a session never ends in the middle of one. */
export function createBreathingPlan(pattern: BreathingPattern, minutes: number): BreathingPlan {
  const steps = BREATHING_STEPS[pattern];
  const breathSeconds = calculateSum(steps.map((step) => step.seconds));
  const breathCount = Math.round((minutes * 60) / breathSeconds);
  return { steps, breathSeconds, breathCount, totalSeconds: breathCount * breathSeconds };
}

/** Returns `null` when the session is complete. */
export function getBreathingPosition(
  plan: BreathingPlan,
  elapsedSeconds: number,
): BreathingPosition | null {
  if (elapsedSeconds >= plan.totalSeconds) return null;
  const secondsIntoBreath = elapsedSeconds % plan.breathSeconds;
  let stepEndSeconds = 0;
  for (const [stepIndex, step] of plan.steps.entries()) {
    stepEndSeconds += step.seconds;
    if (secondsIntoBreath < stepEndSeconds)
      return { step, stepIndex, stepSecondsLeft: stepEndSeconds - secondsIntoBreath };
  }
  throw new Error(`plan.steps are shorter than plan.breathSeconds ${plan.breathSeconds}`);
}
