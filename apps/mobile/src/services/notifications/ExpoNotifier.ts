// SKELETON
export class ExpoNotifier {}
