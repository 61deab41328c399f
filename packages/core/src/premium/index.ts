export * from './entitlements';
export * from './plans';
export * from './subscription';
