export * from './agenda';
export * from './sharedPrediction';
export * from './shareLimits';
