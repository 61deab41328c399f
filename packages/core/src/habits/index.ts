export * from './phaseTimeline';
export * from './schedule';
export type * from './types';
