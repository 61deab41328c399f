// SKELETON
export type Notifier = object;
