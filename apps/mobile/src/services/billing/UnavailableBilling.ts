// SKELETON
export class UnavailableBilling {}
