// SKELETON
export class BrowserAuthBrowser {}
