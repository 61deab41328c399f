// SKELETON
export class BrowserLinkSharer {}
