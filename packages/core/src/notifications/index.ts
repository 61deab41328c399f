export * from './planNotifications';
export type * from './types';
