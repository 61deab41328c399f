// SKELETON
export class FakeBilling {
  constructor(readonly apiUrl: string) {}
}
