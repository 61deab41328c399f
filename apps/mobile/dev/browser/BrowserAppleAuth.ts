// SKELETON
export class BrowserAppleAuth {
  constructor(readonly apiUrl: string) {}
}
