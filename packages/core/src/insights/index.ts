export * from './chartScale';
export * from './cyclePatterns';
export * from './cycleStatistics';
export * from './cycleSummaries';
export * from './doctorReport';
